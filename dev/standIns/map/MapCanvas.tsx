import { useLayoutEffect, useRef } from "react";

import { drawMap } from "./drawMap";
import type { MapLook } from "./looks";
import type { MapFrame } from "@/outing/mapFrame";

type Props = { frame: MapFrame; look: MapLook };

export function MapCanvas({ frame, look }: Props) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const density = Math.min(window.devicePixelRatio, 2);
  const { width, height } = frame;

  useLayoutEffect(() => {
    const pen = canvas.current?.getContext("2d");
    if (!pen || !(frame.worldWidth > 0)) return;
    pen.setTransform(density, 0, 0, density, 0, 0);
    drawMap(pen, frame, look);
  }, [frame, look, density]);

  return (
    <canvas
      ref={canvas}
      aria-hidden
      width={Math.round(width * density)}
      height={Math.round(height * density)}
      style={{ position: "absolute", width, height }}
    />
  );
}
