export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export { RootLayout as default } from "@/components/shell/RootLayout";

// A link straight to a screen still has Home beneath it.
export const unstable_settings = { anchor: "(tabs)" };
