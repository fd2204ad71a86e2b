import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { CardFace } from "./CardFace";
import { CardImage, ImageWatch } from "./CardImage";
import { LOOKS } from "@/card/catalogue";
import { collageOf } from "@/card/collage";
import { useApp } from "@/context/AppContext";
import { stageOf, type StagedCard } from "@/services/cards/stage";

function Staged({ card }: { card: StagedCard }) {
  const { content, images, onCollage, onShown, onFailed } = card;
  const face = useRef<View>(null);
  const [room, setRoom] = useState<number | null>(null);
  const [shown, setShown] = useState<string[]>([]);
  const watch = useMemo(
    () => ({
      onShown: (uri: string) => setShown((known) => [...known, uri]),
      onFailed: (uri: string) => onFailed(new Error(`Could not show ${uri}`)),
    }),
    [onFailed],
  );

  const awaited = images && [...images.photos, images.backdrop, images.map];
  const ready = awaited?.every((uri) => uri === null || shown.includes(uri));
  useEffect(() => {
    if (!ready) return;
    // An image reports itself shown up to two frames before it is drawn.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => face.current && onShown(face.current));
    });
    return () => cancelAnimationFrame(frame);
  }, [ready, onShown]);

  return (
    <ImageWatch value={watch}>
      <View style={styles.stage}>
        <CardFace
          ref={face}
          content={content}
          room={room}
          onRoom={(height) => {
            setRoom(height);
            onCollage(collageOf(content, height));
          }}
          drawPhoto={(_photo, _frame, index) => {
            const uri = images?.photos[index];
            return uri && <CardImage uri={uri} look={LOOKS[content.look]} />;
          }}
          backdrop={images?.backdrop ?? null}
          snapshot={images?.map ?? null}
        />
      </View>
    </ImageWatch>
  );
}

/** Draws the card that is being saved, at its full size. */
export function CardStage() {
  const card = useStore(stageOf(useApp()), (stage) => stage.card);
  return card && <Staged key={card.key} card={card} />;
}

const styles = StyleSheet.create({ stage: { position: "absolute" } });
