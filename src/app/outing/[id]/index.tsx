export { OutingScreen as default } from "@/components/outing/OutingScreen";
