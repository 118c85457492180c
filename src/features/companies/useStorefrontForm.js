import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../api/formErrors';
import { usePhotoUploads } from '../uploads/usePhotoUploads';
import { useUpdateCompanyMutation } from './api';
import { getStorefrontDefaults, storefrontSchema } from './storefrontSchema';

const FAILED_PHOTO_MESSAGE = "A photo didn't upload. Retry or remove it, then save.";

function useSinglePhoto(url) {
  return usePhotoUploads({ initialPhotos: url ? [{ url }] : [], maxCount: 1 });
}

/** The state of the set-up and edit forms. `onSaved` runs after the server has stored them. */
export function useStorefrontForm(company, onSaved) {
  const update = useUpdateCompanyMutation(company.id);
  const logo = useSinglePhoto(company.logoUrl);
  const cover = useSinglePhoto(company.coverUrl);
  const form = useForm({
    resolver: zodResolver(storefrontSchema),
    defaultValues: getStorefrontDefaults(company),
  });

  const submit = form.handleSubmit(async (values) => {
    // Saving now would remove the photo that the failed upload was to replace.
    if (logo.failedCount + cover.failedCount > 0) {
      form.setError('root', { message: FAILED_PHOTO_MESSAGE });
      return;
    }
    try {
      await update.mutateAsync({
        ...values,
        logoUrl: logo.photoUrls[0] ?? null,
        coverUrl: cover.photoUrls[0] ?? null,
      });
      onSaved();
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return {
    form,
    logo,
    cover,
    submit,
    isBusy: update.isPending || logo.isUploading || cover.isUploading,
    isSaved: update.isSuccess,
  };
}
