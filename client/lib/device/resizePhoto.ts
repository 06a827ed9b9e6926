import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Keeps the text of an equipment nameplate legible. */
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;

/** Resolves to the URI of a temporary JPEG. A smaller image is not enlarged. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // Each holds a decoded bitmap of up to 50 MB that the garbage collector frees too late.
    resized.release();
    original.release();
    context.release();
  }
}
