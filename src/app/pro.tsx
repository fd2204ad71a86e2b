export { ProScreen as default } from "@/components/pro/ProScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
