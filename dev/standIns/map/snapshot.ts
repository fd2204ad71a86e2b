import { calls } from "../../state/calls";
import { drawJpeg, type Pen } from "../canvas";
import { requireNetwork } from "../connectivity";
import { temporaryUri } from "../objectUrls";
import { drawMap } from "./drawMap";
import { MAP_LOOKS } from "./looks";
import {
  PIN_FONT_SIZE,
  PIN_HEIGHT,
  PIN_RING,
  pinWidth,
  TILE_LINE_WIDTH,
  type MapTile,
} from "@/card/mapTile";
import { linePath, project, type Point } from "@/outing/mapFrame";
import { paper, typeface } from "@/theme/tokens";

const PIN_FONT = `${PIN_FONT_SIZE}px ${typeface.strong}, sans-serif`;

function drawPin(pen: Pen, { x, y }: Point, label: string) {
  const pill = (inset: number, colour: string) => {
    const [width, height] = [pinWidth(label) - 2 * inset, PIN_HEIGHT - 2 * inset];
    pen.beginPath();
    pen.roundRect(x - width / 2, y - height / 2, width, height, height / 2);
    pen.fillStyle = colour;
    pen.fill();
  };
  pill(0, paper.pinRing);
  pill(PIN_RING, paper.path);
  pen.font = PIN_FONT;
  pen.textAlign = "center";
  pen.fillStyle = paper.pinRing;
  pen.fillText(label, x, y + pen.measureText("1").actualBoundingBoxAscent / 2);
}

export async function snapshot({ frame, line, pins }: MapTile) {
  calls.snapshot += 1;
  requireNetwork();
  await document.fonts.load(PIN_FONT);
  const image = await drawJpeg(frame, (pen) => {
    drawMap(pen, frame, MAP_LOOKS.paper);
    pen.strokeStyle = paper.path;
    pen.lineWidth = TILE_LINE_WIDTH;
    pen.stroke(new Path2D(linePath(frame, line)));
    pins.forEach(({ position, label }) => drawPin(pen, project(frame, position), label));
  });
  return temporaryUri(image);
}
