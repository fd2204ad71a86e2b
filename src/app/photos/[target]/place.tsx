export { PlaceScreen as default } from "@/components/review/PlaceScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
