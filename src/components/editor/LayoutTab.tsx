import { useTranslation } from "react-i18next";
import Svg, { Rect } from "react-native-svg";

import { Choice } from "./Choice";
import type { Draft } from "./useDraft";
import { collageOf } from "@/card/collage";
import { contentOf } from "@/card/content";
import { withCard } from "@/card/edits";
import { layoutsFor, type Box, type Collage } from "@/card/layout";
import { COLLAGE_WIDTH } from "@/card/model";
import { Copy } from "@/components/ui/Copy";
import { palette } from "@/theme/tokens";

const MARGIN = 110;
/** Widens the gaps, which would vanish at this size. */
const INSET = 10;

function Sketch({ collage: { frames, map, height } }: { collage: Collage }) {
  const tile = ({ x, y, w, h }: Box, fill: string) => (
    <Rect
      key={`${x} ${y}`}
      x={x + INSET}
      y={y + INSET}
      width={w - 2 * INSET}
      height={h - 2 * INSET}
      rx={34}
      fill={fill}
    />
  );
  return (
    <Svg
      aria-hidden
      width={112}
      height={112}
      viewBox={`${-MARGIN} ${-MARGIN} ${COLLAGE_WIDTH + 2 * MARGIN} ${height + 2 * MARGIN}`}
    >
      {frames.map((frame) => tile(frame, palette.quiet))}
      {map && tile(map, palette.accentDim)}
    </Svg>
  );
}

export function LayoutTab({ draft, room }: { draft: Draft; room: number }) {
  const { t } = useTranslation();
  const count = draft.content.photos.length;
  if (count === 0) return <Copy tone="quiet">{t("editor.noCardPhotos")}</Copy>;
  return (
    <Choice
      draft={draft}
      setting="layout"
      title={t("editor.layouts", { count })}
      options={layoutsFor(count)}
      nameOf={(layout) => t(`layouts.${layout}`)}
      sample={(layout) => (
        <Sketch collage={collageOf(contentOf(withCard(draft.entry, { layout })), room)} />
      )}
    />
  );
}
