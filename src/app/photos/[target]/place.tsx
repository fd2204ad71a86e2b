export { PlaceScreen as default } from "@/components/review/PlaceScreen";
