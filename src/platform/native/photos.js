import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAXIMUM_SIDE = 2048;
const JPEG_QUALITY = 0.85;

/** The system picker runs out of process, so it needs no library permission. */
export async function pickPhotos({ limit }) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // Android's fallback document picker ignores selectionLimit.
  return (assets ?? []).slice(0, limit).map(({ uri, width, height }) => ({ uri, width, height }));
}

export async function scaleToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAXIMUM_SIDE) {
    context.resize(width >= height ? { width: MAXIMUM_SIDE } : { height: MAXIMUM_SIDE });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    context.release();
    image.release();
  }
}

/** axios sends through React Native's XMLHttpRequest, which streams a part from its `uri`. */
export async function createUploadPart({ uri }) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
