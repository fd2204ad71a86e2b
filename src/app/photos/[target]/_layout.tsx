export { PhotoFlow as default } from "@/components/photos/PhotoFlow";

// A link straight to the review still has the picker beneath it.
export const unstable_settings = { anchor: "choose" };
