import { useEffect, useEffectEvent, useMemo, useRef, useState, type CSSProperties } from "react";

import { useSwitches } from "../../state/switches";
import { MAP_LOOKS } from "./looks";
import { MapCanvas } from "./MapCanvas";
import { PlainMap } from "@/components/map/PlainMap";
import { zoomed } from "@/components/map/useMapGestures";
import type { MapFrame } from "@/outing/mapFrame";
import type { LiveMapProps } from "@/services/contracts/maps";

/** A plane that leans away must be larger than the view to still fill it. */
const LEANING = { degrees: 42, wider: 1.3, taller: 1.75 };
const FLAT = { degrees: 0, wider: 1, taller: 1 };
const EYE_DISTANCE_IN_HEIGHTS = 2.2;
const WHEEL_PX_PER_DOUBLING = 240;

export function SketchMap(props: LiveMapProps) {
  const { frame, mode, pin, onUserMove } = props;
  const offline = useSwitches((state) => state.offline);
  const box = useRef<HTMLDivElement>(null);
  const [moved, setMoved] = useState({ from: frame, to: frame });
  const view = moved.from === frame ? moved.to : frame;

  // Gestures know nothing of perspective, so a map with a pin to place only raises its buildings.
  const { degrees, wider, taller } = mode === "tilted" && !pin ? LEANING : FLAT;
  const plane = useMemo(
    () => ({ ...view, width: view.width * wider, height: view.height * taller }),
    [view, wider, taller],
  );

  function moveTo({ center, worldWidth }: MapFrame) {
    const to = { ...frame, center, worldWidth };
    setMoved({ from: frame, to });
    onUserMove?.(to);
  }

  const zoomByWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    event.preventDefault();
    const focus = { x: event.clientX - left, y: event.clientY - top };
    moveTo(zoomed(view, 2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING), focus));
  });

  // React's own wheel listener is passive, and could not keep the screen from scrolling.
  useEffect(() => {
    const element = box.current;
    if (!element) return;
    const listener = (event: WheelEvent) => zoomByWheel(event, element.getBoundingClientRect());
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, []);

  const planeStyle: CSSProperties = {
    position: "absolute",
    display: "flex",
    inset: `${(1 - taller) * 50}% ${(1 - wider) * 50}%`,
    transform: degrees
      ? `perspective(${view.height * EYE_DISTANCE_IN_HEIGHTS}px) rotateX(${degrees}deg)`
      : undefined,
  };
  return (
    <div ref={box} style={{ position: "absolute", inset: 0, overflow: "clip" }}>
      <div style={planeStyle}>
        <PlainMap
          {...props}
          frame={plane}
          onUserMove={moveTo}
          backdrop={(shown) => !offline && <MapCanvas frame={shown} look={MAP_LOOKS[mode]} />}
        />
      </div>
    </div>
  );
}
