import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import { reseed } from "./art/chance";
import { LIGHTS, lit } from "./art/light";
import { SCENES } from "./art/scenes";
import { TOWNS } from "./art/towns";
import { samplePaths, SAMPLE_WALKS, sampleSize, type Sample } from "./walks";

const PUBLIC = path.join(__dirname, "../public");
const THUMBNAIL_SHARE = 1 / 4;

function svgOf(sample: Sample) {
  const { width: w, height: h } = sampleSize(sample);
  const light = LIGHTS[sample.light];
  reseed(sample.name);
  const scene = SCENES[sample.scene]({ w, h, light, town: TOWNS[sample.town] });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${w}" height="${h}">${lit(light, 0, scene)}</svg>`;
}

async function drawSamples() {
  await mkdir(path.join(PUBLIC, "samples"), { recursive: true });
  for (const sample of SAMPLE_WALKS.flatMap(({ samples }) => samples)) {
    const picture = sharp(Buffer.from(svgOf(sample))).webp({
      quality: 78,
      effort: 6,
      smartSubsample: true,
    });
    const { full, thumbnail } = samplePaths(sample);
    await picture.toFile(path.join(PUBLIC, full));
    await picture
      .resize(sampleSize(sample).width * THUMBNAIL_SHARE)
      .toFile(path.join(PUBLIC, thumbnail));
  }
}

void drawSamples();
