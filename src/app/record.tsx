export { RecordingScreen as default } from "@/components/recording/RecordingScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
