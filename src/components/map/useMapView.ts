import { useState } from "react";

import type { Position } from "@/outing/geo";
import { fitFrame, project, unproject, type MapFrame, type Size } from "@/outing/mapFrame";
import { crowdAround } from "@/outing/mapMarks";

/** Keeps pins clear of the edges, and of the mode switch that lies over the map. */
const PADDING = 28;
const TOP_CLEARANCE = 52;

function isInView(frame: MapFrame, position: Position) {
  const { x, y } = project(frame, position);
  const edge = PADDING / 2;
  return (
    x >= edge && x <= frame.width - edge && y >= edge + TOP_CLEARANCE && y <= frame.height - edge
  );
}

function frameFor(positions: readonly Position[], size: Size, roomToGrow: boolean): MapFrame {
  const below = { width: size.width, height: Math.max(size.height - TOP_CLEARANCE, 1) };
  const fitted = fitFrame(
    positions,
    below,
    roomToGrow ? 2 * PADDING : Math.min(PADDING, size.height / 8),
  );
  const center = unproject(fitted, { x: size.width / 2, y: size.height / 2 - TOP_CLEARANCE });
  return { ...fitted, ...size, center };
}

/** A view in which the focused pin stands clear, or null if this one will do. */
function frameToShow(focus: Position, pins: readonly Position[], view: MapFrame): MapFrame | null {
  const crowd = crowdAround(focus, pins, view);
  const closer = frameFor(crowd, { width: view.width, height: view.height }, false);
  const canPart = crowdAround(focus, crowd, closer).length < crowd.length;
  if (canPart) return closer;
  return isInView(view, focus) ? null : { ...view, center: focus };
}

type Wanted = {
  size: Size;
  positions: readonly Position[];
  pins: readonly Position[];
  /** Brought into view each time it changes. */
  focus: Position | undefined;
  /** A growing route is framed again only when its tip leaves the view. */
  live: boolean;
};

/** What a map should show, and what it does show once the user has moved it. */
export function useMapView({ size, positions, pins, focus, live }: Wanted) {
  const subject = JSON.stringify([size, live || positions.map(({ lat, lon }) => [lat, lon])]);
  const focusKey = focus && `${focus.lat},${focus.lon}`;
  const whole = () => ({
    subject,
    focusKey,
    frame: frameFor(positions, size, live),
    moved: null as MapFrame | null,
  });
  const [state, setState] = useState(whole);
  const view = state.moved ?? state.frame;
  const tip = live && !state.moved ? positions.at(-1) : undefined;

  if (state.subject !== subject || (tip && !isInView(view, tip) && isInView(whole().frame, tip))) {
    setState(whole);
  } else if (state.focusKey !== focusKey) {
    const frame = focus && frameToShow(focus, pins, view);
    setState(frame ? { subject, focusKey, frame, moved: frame } : { ...state, focusKey });
  }

  return {
    frame: state.frame,
    view,
    onUserMove: (moved: MapFrame) => setState((last) => ({ ...last, moved })),
    showWhole: state.moved && (() => setState(whole)),
  };
}
