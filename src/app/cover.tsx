export { CoverScreen as default } from "@/components/home/CoverScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
