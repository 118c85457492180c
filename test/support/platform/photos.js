import { File } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const SAMPLE_PHOTO = {
  uri: path.join(__dirname, '../../../dev/seed/photos/lake-mist.jpg'),
  width: 1600,
  height: 1000,
};

/** Picks one real JPEG, which the server accepts. */
export function createFakePhotos() {
  return {
    pickPhotos: jest.fn(async () => [SAMPLE_PHOTO]),
    scaleToJpeg: jest.fn(async (photo) => photo),
    createUploadPart: jest.fn(
      async (photo) => new File([await readFile(photo.uri)], 'photo.jpg', { type: 'image/jpeg' }),
    ),
  };
}
