import path from "node:path";
import sharp from "sharp";

import { palette } from "../src/theme/tokens";

type Icon = {
  pixels: number;
  /** How much of the side the motif's square takes. */
  share: number;
  /** The corner radius of a dark ground. Without one the ground is transparent. */
  groundCorner?: number;
  /** One colour for the whole motif. */
  ink?: string;
};

const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, share: 0.84, groundCorner: 0 },
  // Android may cut these two to a circle, of 61% and 96% of the side.
  "adaptive-icon": { pixels: 1024, share: 0.54 },
  splash: { pixels: 1024, share: 0.8 },
  "notification-icon": { pixels: 96, share: 1.1, ink: "#FFFFFF" },
  favicon: { pixels: 64, share: 0.96, groundCorner: 22 },
};

/** The trail, squarer and bolder than on the screens so that it reads when small. */
const motif = (ink?: string) => `
  <circle cx="20" cy="75" r="8" fill="none" stroke="${ink ?? palette.text}" stroke-width="5" />
  <path d="M22 57C24 37 42 33 49 52C56 71 75 65 78 38" fill="none"
    stroke="${ink ?? palette.accent}" stroke-width="6.4" stroke-linecap="round"
    stroke-dasharray="0.01 10.8" />
  <circle cx="79" cy="25" r="11" fill="${ink ?? palette.accent}" />`;

const ground = (corner: number) => `
  <linearGradient id="dusk" x2="0" y2="1">
    <stop stop-color="${palette.cover[0]}" /><stop offset="1" stop-color="${palette.ground}" />
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#dusk)" />`;

async function draw(name: string, { pixels, share, groundCorner, ink }: Icon) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      ${groundCorner === undefined ? "" : ground(groundCorner)}
      <g transform="translate(50 50) scale(${share}) translate(-50 -50)">${motif(ink)}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg.trim()));
  // The App Store refuses an icon with an alpha channel.
  if (groundCorner === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join("assets", `${name}.png`));
  console.log(`assets/${name}.png  ${pixels} × ${pixels}`);
}

for (const [name, icon] of Object.entries(ICONS)) void draw(name, icon);
