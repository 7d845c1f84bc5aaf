import type { UploadLimitsResponse } from "@canji/api-client";
import type { DocumentPickerAsset } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// At this size the small print of an ID is legible, and the JPEG is well under the upload limit.
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

type LocalFile = Pick<
  DocumentPickerAsset,
  "uri" | "name" | "mimeType" | "size"
>;

/**
 * Returns a smaller JPEG in place of a photo whose type or size `limits` exclude. Any other file,
 * and a photo that the phone cannot decode, is returned unchanged for the upload to accept or reject.
 */
export async function convertPhotoIfNeeded(
  file: LocalFile,
  { contentTypes, maxBytes }: UploadLimitsResponse,
): Promise<LocalFile> {
  const { mimeType = "", size = Infinity } = file;
  const isAccepted = contentTypes.includes(mimeType) && size <= maxBytes;
  if (isAccepted || !mimeType.startsWith("image/")) {
    return file;
  }
  return convertToJpeg(file).catch(() => file);
}

async function convertToJpeg({ uri, name }: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  const resized = await context
    .resize({ width: Math.round(width * scale) })
    .renderAsync();
  const jpeg = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded photo holds up to 200 MB of native memory until it is released.
  for (const sharedObject of [context, original, resized]) {
    sharedObject.release();
  }
  // The server replaces the extension of name with that of the content.
  return { uri: jpeg.uri, name, mimeType: "image/jpeg" };
}
