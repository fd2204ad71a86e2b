import { AMSTERDAM, KYOTO, LISBON, placeIn, type Place } from "../../samples/places";

const sabae = placeIn("Sabae");
const yosemite = placeIn("Yosemite");
const laggan = placeIn("Kinloch Laggan");
const glasgow = placeIn("Glasgow");

/** The sample walks' places, and some where photos and tracks for trying the app were made. */
export const GAZETTEER: readonly Place[] = [
  ...[LISBON, AMSTERDAM, KYOTO].flatMap((places) => Object.values(places)),
  sabae("Sakuramachi", 35.941, 136.1804),
  sabae("Honmachi", 35.944, 136.186),
  sabae("Sabae Station", 35.9432, 136.1884),
  sabae("Yanagimachi", 35.9428, 136.1911),
  sabae("Yokoecho", 35.9432, 136.195),
  sabae("Shin-Yokoe", 35.943, 136.1979),
  yosemite("Tuolumne", 37.8711, -119.5148),
  yosemite("Happy Isles", 37.732, -119.5583),
  yosemite("Vernal Fall", 37.7272, -119.5438),
  yosemite("John Muir Trail", 37.722, -119.538),
  yosemite("Little Yosemite Valley", 37.7327, -119.5148),
  yosemite("Half Dome Trail", 37.7519, -119.5221),
  placeIn("Glenfinnan")("Glenfinnan Viaduct", 56.8762, -5.4318),
  laggan("Loch Laggan", 56.9691, -4.513),
  laggan("Aberarder", 56.9775, -4.516),
  laggan("Coire Ardair", 56.9608, -4.5736),
  glasgow("Dennistoun", 55.8645, -4.2235),
  glasgow("Cathedral Precinct", 55.8628, -4.2356),
  glasgow("Merchant City", 55.859, -4.2445),
  glasgow("George Square", 55.8612, -4.2502),
  glasgow("Anniesland", 55.889, -4.323),
  placeIn("Ayase")("Hayakawa", 35.4369, 139.4082),
  placeIn("Nagareyama")("Unga", 35.9148, 139.9109),
  placeIn("San Francisco")("Market Street", 37.7749, -122.4194),
  placeIn("Balestrate")("Balestrate Beach", 38.0466, 12.9944),
  placeIn("Sydney")("Ku-ring-gai Chase", -33.5851, 151.2282),
];
