import { calls } from "../state/calls";
import { switches } from "../state/switches";
import { drawJpeg } from "./canvas";
import { embeddedFontsOf } from "./embeddedFonts";
import { temporaryUri } from "./objectUrls";
import type { CardCapture } from "@/services/contracts/capture";

/** The page's style sheet turns it off on screen, but does not reach the copy. */
function dropLiveBlur(node: Node) {
  if (node instanceof HTMLElement) node.style.backdropFilter = "none";
}

export const capture: CardCapture = {
  pixelRatio: 1,
  sourceFor: async (uri) => uri,
  async captureView(view, pixels) {
    calls.captureView += 1;
    if (switches()["fail-renders"]) throw new Error("The fail-renders switch is on");
    if (!(view instanceof HTMLElement)) throw new Error("The view is not in the page");
    const [{ domToCanvas }, cssText] = await Promise.all([
      import("modern-screenshot"),
      embeddedFontsOf(view),
    ]);
    const picture = await domToCanvas(view, {
      ...pixels,
      font: { cssText },
      onCloneEachNode: dropLiveBlur,
    });
    return temporaryUri(await drawJpeg(pixels, (pen) => pen.drawImage(picture, 0, 0)));
  },
};
