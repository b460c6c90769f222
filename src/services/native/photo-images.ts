import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the temporary URI of a JPEG copy, without metadata, that fits `maxEdge` pixels. */
export async function resizeImage(uri: string, maxEdge = MAX_EDGE_PIXELS): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size reflects the EXIF orientation, which a picker's reported size may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdge) {
    context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
  }
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 48-megapixel bitmap takes about 190 MB until it is released.
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
  }
}

/** The system picker needs no permission, because the app sees only the chosen images. */
export async function pickFromLibrary(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const uris: string[] = [];
  for (const asset of assets ?? []) {
    uris.push(await resizeImage(asset.uri));
  }
  return uris;
}
