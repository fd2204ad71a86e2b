/**
 * A phone's native modules, answering as their Swift and Kotlin sources do on the platform of the
 * running Jest project. Import this before anything from src/. It is reset before each test, all
 * but the diary, which is one in-memory database for a test file.
 */
import "./sqlite";

export { isIos } from "./modules";
export { phone } from "./system";
export { disk } from "./disk";
export { photos } from "./photos";
export { geocoder, gps } from "./location";
export { store } from "./store";
export { MAP_VIEWS, nativeMaps } from "./maps";
export { bitmaps } from "./bitmaps";
export { imagePicker, shareSheet, viewShot } from "./images";
