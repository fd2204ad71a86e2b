import { fillShape, strokeLine, type Pen } from "../canvas";
import { COASTS } from "./coasts";
import { drawTown } from "./drawTown";
import type { MapLook } from "./looks";
import { project, type MapFrame } from "@/outing/mapFrame";

/** From about the size of a country outwards, coasts say more than streets. */
const WIDEST_TOWN_WORLD = 12_000;

function drawContinents(pen: Pen, frame: MapFrame, look: MapLook) {
  for (const lap of [-360, 0, 360]) {
    for (const coast of COASTS) {
      // `project` wraps each longitude by itself, which would tear a coast apart.
      const points = coast.map((position) => ({
        x: frame.width / 2 + ((position.lon + lap - frame.center.lon) / 360) * frame.worldWidth,
        y: project(frame, position).y,
      }));
      strokeLine(pen, [...points, ...points.slice(0, 1)], look.street, 3);
      fillShape(pen, points, look.land);
    }
  }
}

export function drawMap(pen: Pen, frame: MapFrame, look: MapLook) {
  const showsTown = frame.worldWidth > WIDEST_TOWN_WORLD;
  pen.lineCap = "round";
  pen.lineJoin = "round";
  pen.fillStyle = showsTown ? look.land : look.water;
  pen.fillRect(0, 0, Math.ceil(frame.width), Math.ceil(frame.height));
  (showsTown ? drawTown : drawContinents)(pen, frame, look);
}
