export { LAYOUT_IDS, LAYOUTS, layoutForCount, layoutsFor, type LayoutId } from "./catalogue";
export type { Box, Collage } from "./place";
export { layoutCard, type LayoutRequest } from "./search";
