export { OutingScreen as default } from "@/components/outing/OutingScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
