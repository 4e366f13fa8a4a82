import { BRAND_COLORS, FONT_FAMILIES } from "@/constants/theme";

import { SCENE_COLORS } from "./cameraScene";

const PHOTO_WIDTH = 900;
const PHOTO_HEIGHT = 1200;
const TEXT_WIDTH = 680;
const FONT_SIZE = 28;
const LINE_HEIGHT = 42;
const PADDING = 30;
const TILT_RADIANS = -0.03;

/** Returns a data URI. A canvas, unlike an SVG image, can use the app's Korean font. */
export function drawLabelPhoto(labelText: string): string {
  const context = globalThis.document?.createElement("canvas").getContext("2d");
  // Jest has no canvas, and decodes no image.
  if (!context) return "data:image/jpeg;base64,";

  context.canvas.width = PHOTO_WIDTH;
  context.canvas.height = PHOTO_HEIGHT;
  context.translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2);
  drawBackground(context);
  drawLabel(context, labelText.split("\n"));
  return context.canvas.toDataURL("image/jpeg");
}

function drawBackground(context: CanvasRenderingContext2D): void {
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, PHOTO_HEIGHT / 2);
  gradient.addColorStop(0, SCENE_COLORS.center);
  gradient.addColorStop(1, SCENE_COLORS.edge);
  context.fillStyle = gradient;
  context.fillRect(-PHOTO_WIDTH / 2, -PHOTO_HEIGHT / 2, PHOTO_WIDTH, PHOTO_HEIGHT);
}

function drawLabel(context: CanvasRenderingContext2D, lines: string[]): void {
  const textHeight = lines.length * LINE_HEIGHT;
  context.rotate(TILT_RADIANS);
  context.translate(-TEXT_WIDTH / 2, -textHeight / 2);

  context.fillStyle = SCENE_COLORS.pack;
  context.roundRect(-PADDING, -PADDING, TEXT_WIDTH + 2 * PADDING, textHeight + 2 * PADDING, 12);
  context.fill();

  context.fillStyle = BRAND_COLORS.ink;
  context.font = `${FONT_SIZE}px ${FONT_FAMILIES.regular}, sans-serif`;
  context.textBaseline = "middle";
  lines.forEach((line, index) =>
    context.fillText(line, 0, (index + 0.5) * LINE_HEIGHT, TEXT_WIDTH),
  );
}
