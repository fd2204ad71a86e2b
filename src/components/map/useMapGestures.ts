import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { project, unproject, type MapFrame, type Point } from "@/outing/mapFrame";
import type { LiveMapProps } from "@/services/contracts/maps";
import { TOUCH } from "@/theme/tokens";
import { clamp } from "@/utils/numbers";

const CLOSEST_WORLD_WIDTH = 2 ** 28;

const panned = (frame: MapFrame, dx: number, dy: number): MapFrame => ({
  ...frame,
  center: unproject(frame, { x: frame.width / 2 - dx, y: frame.height / 2 - dy }),
});

/** Zooms while the place under `focus` stays put. */
export function zoomed(frame: MapFrame, factor: number, focus: Point): MapFrame {
  const worldWidth = clamp(frame.worldWidth * factor, frame.width / 2, CLOSEST_WORLD_WIDTH);
  const closer = { ...frame, worldWidth };
  const drifted = project(closer, unproject(frame, focus));
  return panned(closer, focus.x - drifted.x, focus.y - drifted.y);
}

/** Pan, pinch, and a pin that a drag or a tap moves. */
export function useMapGestures({ frame, pin, onUserMove }: LiveMapProps) {
  const [moved, setMoved] = useState({ from: frame, to: frame });
  // From the finger to the tip of the pin that it holds.
  const [grip, setGrip] = useState<Point | null>(null);
  const view = moved.from === frame ? moved.to : frame;
  const move = (step: (current: MapFrame) => MapFrame) =>
    setMoved((last) => ({ from: frame, to: step(last.from === frame ? last.to : frame) }));
  const pinPoint = pin && project(view, pin.position);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onBegin(({ x, y }) => {
      const reach = pinPoint && { x: pinPoint.x - x, y: pinPoint.y - y };
      setGrip(reach && Math.hypot(reach.x, reach.y) < TOUCH ? reach : null);
    })
    .onChange((event) => {
      if (grip) pin?.onMove(unproject(view, { x: event.x + grip.x, y: event.y + grip.y }));
      else move((current) => panned(current, event.changeX, event.changeY));
    })
    .onEnd(() => onUserMove?.(view));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      move((current) => zoomed(current, scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(() => onUserMove?.(view));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!!pin)
    .maxDistance(4)
    .onEnd((event) => pin?.onMove(unproject(view, event)));

  return { view, pinPoint, gesture: Gesture.Simultaneous(pan, pinch, tap) };
}
