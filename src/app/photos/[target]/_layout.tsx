export { PhotoFlow as default } from "@/components/photos/PhotoFlow";
