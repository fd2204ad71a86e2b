export { ShareScreen as default } from "@/components/outing/ShareScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
