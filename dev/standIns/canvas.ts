import type { Point, Size } from "@/outing/mapFrame";

export type Pen = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

export function drawJpeg({ width, height }: Size, draw: (pen: Pen) => void): Promise<Blob> {
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const pen = canvas.getContext("2d", { willReadFrequently: true });
  if (!pen) throw new Error("The browser gave no canvas");
  pen.imageSmoothingQuality = "high";
  draw(pen);
  return canvas.convertToBlob({ type: "image/jpeg", quality: 0.92 });
}

function trace(pen: Pen, points: readonly Point[]) {
  pen.beginPath();
  points.forEach(({ x, y }) => pen.lineTo(x, y));
}

export function fillShape(pen: Pen, points: readonly Point[], colour: string) {
  trace(pen, points);
  pen.fillStyle = colour;
  pen.fill();
}

export function strokeLine(pen: Pen, points: readonly Point[], colour: string, width: number) {
  trace(pen, points);
  pen.strokeStyle = colour;
  pen.lineWidth = width;
  pen.stroke();
}
