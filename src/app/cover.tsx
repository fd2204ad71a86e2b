export { CoverScreen as default } from "@/components/home/CoverScreen";
