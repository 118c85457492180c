import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { usePlatform } from '../../platform';
import { createUpload } from './api';

const UNREADABLE_PHOTO_MESSAGE = "We couldn't read this photo. Choose another one.";
const PICKER_FAILED_MESSAGE = "We couldn't open your photos. Please try again.";

/**
 * @typedef {object} PhotoItem
 * @property {string} key
 * @property {'uploading' | 'uploaded' | 'failed'} status
 * @property {string} previewUri
 * @property {string} [url] Set once uploaded.
 * @property {number} [progress] From 0 to 1, while uploading.
 * @property {string} [errorMessage] Set when failed.
 * @property {import('../../platform/contract').LocalPhoto} [localPhoto] Kept for a retry.
 */

function toUploadedItem({ url, thumbnailUrl = url }) {
  return { key: url, status: 'uploaded', previewUri: thumbnailUrl, url };
}

function toPickedItem(localPhoto) {
  return { key: randomUUID(), status: 'uploading', previewUri: localPhoto.uri, localPhoto };
}

const joinKeys = (items) => items.map((item) => item.key).join();

/**
 * The photos of a form. Each one is uploaded as soon as it is picked, and `photoUrls` lists those
 * that have arrived, cover first. With `maxCount` 1, picking replaces the current photo.
 *
 * @param {{ initialPhotos?: { url: string, thumbnailUrl?: string }[], maxCount: number }} options
 */
export function usePhotoUploads({ initialPhotos = [], maxCount }) {
  const { photos: photoService } = usePlatform();
  const [initialItems] = useState(() => initialPhotos.map(toUploadedItem));
  const [items, setItems] = useState(initialItems);
  const [pickerError, setPickerError] = useState(null);
  const [abortControllers] = useState(() => new Map());

  useEffect(() => () => abortControllers.forEach((each) => each.abort()), [abortControllers]);

  function updateItem(key, changes) {
    setItems((current) =>
      current.map((item) => (item.key === key ? { ...item, ...changes } : item)),
    );
  }

  async function uploadPhoto({ key, localPhoto }) {
    const controller = new AbortController();
    abortControllers.set(key, controller);
    updateItem(key, { status: 'uploading', progress: 0 });
    try {
      const part = await photoService.createUploadPart(await photoService.scaleToJpeg(localPhoto));
      const { url } = await createUpload(part, {
        signal: controller.signal,
        onProgress: (progress) => updateItem(key, { progress }),
      });
      updateItem(key, { status: 'uploaded', url });
    } catch (error) {
      const errorMessage = error instanceof ApiError ? error.message : UNREADABLE_PHOTO_MESSAGE;
      updateItem(key, { status: 'failed', errorMessage });
    }
  }

  function removePhoto({ key }) {
    abortControllers.get(key)?.abort();
    setItems((current) => current.filter((item) => item.key !== key));
  }

  async function addPhotos() {
    const isReplacing = maxCount === 1;
    const limit = isReplacing ? 1 : maxCount - items.length;
    setPickerError(null);
    const localPhotos = await photoService.pickPhotos({ limit }).catch(() => {
      setPickerError(PICKER_FAILED_MESSAGE);
      return [];
    });
    // Some Android pickers ignore the limit.
    const pickedItems = localPhotos.slice(0, limit).map(toPickedItem);
    if (isReplacing && pickedItems.length > 0) items.forEach(removePhoto);
    setItems((current) => [...current, ...pickedItems]);
    pickedItems.forEach(uploadPhoto);
  }

  function setCover({ key }) {
    setItems((current) => [
      ...current.filter((item) => item.key === key),
      ...current.filter((item) => item.key !== key),
    ]);
  }

  const failedItems = items.filter((item) => item.status === 'failed');
  return {
    /** @type {PhotoItem[]} */
    photos: items,
    photoUrls: items.filter((item) => item.status === 'uploaded').map((item) => item.url),
    maxCount,
    isUploading: items.some((item) => item.status === 'uploading'),
    isDirty: joinKeys(items) !== joinKeys(initialItems),
    failedCount: failedItems.length,
    errorMessage: pickerError ?? failedItems[0]?.errorMessage,
    addPhotos,
    retryPhoto: uploadPhoto,
    removePhoto,
    setCover,
  };
}
