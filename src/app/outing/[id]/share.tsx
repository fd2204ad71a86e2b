export { ShareScreen as default } from "@/components/outing/ShareScreen";
