export { EditorScreen as default } from "@/components/editor/EditorScreen";
export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
