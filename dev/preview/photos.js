import { pickPhotos, scaleToJpeg } from '../../src/platform/native/photos';

async function createUploadPart({ uri }) {
  const response = await fetch(uri);
  return new File([await response.blob()], 'photo.jpg', { type: 'image/jpeg' });
}

// Expo's picker and image manipulator run in a browser; only the upload part differs.
export const photos = { pickPhotos, scaleToJpeg, createUploadPart };
