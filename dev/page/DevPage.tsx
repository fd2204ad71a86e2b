import "./page.css";

import type { ReactNode } from "react";

import { useSwitches } from "../state/switches";
import { ControlPanel } from "./ControlPanel";
import { palette, typeface } from "@/theme/tokens";

type Props = { children: ReactNode };

export function DevPage({ children }: Props) {
  const size = useSwitches((state) => state.size);
  const [width, height] = size.split("x");
  const hasHomeButton = size === "320x568";
  // On the root, because dialogs are mounted outside this component and need the frame's box.
  const variables = `:root {
    --phone-width: ${width}px;
    --phone-full-height: ${height}px;
    --phone-corner: ${hasHomeButton ? 16 : 44}px;
    --status-bar: ${hasHomeButton ? 20 : 44}px;
    --home-bar: ${hasHomeButton ? 0 : 24}px;
    --ground: ${palette.ground};
    --panel: ${palette.panel};
    --raised: ${palette.raised};
    --hairline: ${palette.hairline};
    --outline: ${palette.outline};
    --text: ${palette.text};
    --quiet: ${palette.quiet};
    --accent: ${palette.accent};
    --danger: ${palette.danger};
    --display-face: ${typeface.display};
    --text-face: ${typeface.text};
    --strong-face: ${typeface.strong};
  }`;
  return (
    <>
      <style>{variables}</style>
      <main className="phone" data-testid="dev-phone">
        {children}
      </main>
      <ControlPanel />
    </>
  );
}
