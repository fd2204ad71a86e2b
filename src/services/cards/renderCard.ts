import { randomUUID } from "expo-crypto";
import pTimeout from "p-timeout";
import type { View } from "react-native";

import { stageOf, type CutImages, type StagedCard } from "./stage";
import type { App } from "../app";
import { cutOut, fileWithin } from "../cutOut";
import { sizeOf } from "@/card/collage";
import { photoBehind, type CardContent } from "@/card/content";
import type { Collage } from "@/card/layout";
import { mapTileOf, type MapTile } from "@/card/mapTile";
import { CARD_SIZE } from "@/card/model";
import { aspectOf, type OutingPhoto } from "@/outing/model";
import { quietly } from "@/utils/quietly";

const SNAPSHOT_LIMIT_MS = 6000;
const STEP_LIMIT_MS = 15_000;
const BACKDROP_SIZE = { width: CARD_SIZE.width / 2, height: CARD_SIZE.height / 2 };

/** Null offline or when the map is slow: the pins and line are then drawn on plain paper. */
export async function snapshotOf({ maps, files, connectivity }: App, tile: MapTile) {
  if (!connectivity.isOnline()) return null;
  return quietly(fileWithin(files, SNAPSHOT_LIMIT_MS, maps.snapshot(tile)));
}

/** Made from the photo's crop, so that nothing the user cut away shows behind the card. */
export function backdropOf(app: App, photo: OutingPhoto) {
  const uri = app.photoLibrary.uriOf(photo.assetId, "full");
  const aspect = (aspectOf(photo) * photo.crop.w) / photo.crop.h;
  const width = Math.max(BACKDROP_SIZE.width, BACKDROP_SIZE.height * aspect);
  return cutOut(app, uri, photo, { width, height: width / aspect });
}

async function attempt(app: App, content: CardContent): Promise<string> {
  const { files, photoLibrary, capture } = app;
  const stage = stageOf(app);
  const key = randomUUID();
  const scraps: Promise<string | null>[] = [];

  function scrap<Uri extends string | null>(making: Promise<Uri>) {
    scraps.push(making);
    return making;
  }

  function show<T>(
    images: CutImages | null,
    listen: (done: (value: T) => void) => Partial<StagedCard>,
  ) {
    const shown = new Promise<T>((resolve, onFailed) => {
      const deaf = { onCollage: () => undefined, onShown: () => undefined };
      stage.setState({ card: { key, content, images, onFailed, ...deaf, ...listen(resolve) } });
    });
    return pTimeout(shown, { milliseconds: STEP_LIMIT_MS });
  }

  try {
    const collage = await show<Collage>(null, (onCollage) => ({ onCollage }));
    const tile = collage.map && mapTileOf(content.photos, sizeOf(collage.map));
    const map = tile && scrap(snapshotOf(app, tile));
    const photos: string[] = [];
    for (const [index, photo] of content.photos.entries()) {
      const frame = collage.frames[index];
      const uri = photoLibrary.uriOf(photo.assetId, "full");
      if (frame) photos.push(await scrap(cutOut(app, uri, photo, sizeOf(frame))));
    }
    const behind = photoBehind(content);
    const backdrop = behind && (await scrap(backdropOf(app, behind)));
    const view = await show<View>({ photos, backdrop, map: await map }, (onShown) => ({ onShown }));
    await app.system.whenInFront();
    return await fileWithin(files, STEP_LIMIT_MS, capture.captureView(view, CARD_SIZE));
  } finally {
    stage.setState({ card: null });
    for (const making of scraps)
      void quietly(making.then(async (uri) => uri && files.discard(uri)));
  }
}

/** Draws a card into a temporary JPEG. Every step has a time limit. Call it one at a time. */
export async function renderCard(app: App, content: CardContent): Promise<string> {
  let wasAway = false;
  const stopWatching = app.system.onForeground(() => (wasAway = true));
  try {
    return await attempt(app, content);
  } catch (error) {
    // Nothing draws while the app is in the background, so a limit that ran out there is no failure.
    await app.system.whenInFront();
    if (!wasAway) throw error;
    return await attempt(app, content);
  } finally {
    stopWatching();
  }
}
