export { PickerScreen as default } from "@/components/picker/PickerScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
