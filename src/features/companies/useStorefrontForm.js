import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../api/formErrors';
import { pickChangedFields } from '../../api/pickChangedFields';
import { usePhotoUploads } from '../uploads/usePhotoUploads';
import { useUpdateCompanyMutation } from './api';
import { getStorefrontDefaults, storefrontSchema } from './storefrontSchema';

const FAILED_PHOTO_MESSAGE = "A photo didn't upload. Retry or remove it, then save.";

function useSinglePhoto(url) {
  return usePhotoUploads({ initialPhotos: url ? [{ url }] : [], maxCount: 1 });
}

/** The state of the set-up and edit forms. `onSaved` runs after the server has stored them. */
export function useStorefrontForm(company, onSaved) {
  const [originalCompany] = useState(company);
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
    const request = {
      ...values,
      logoUrl: logo.photoUrls[0] ?? null,
      coverUrl: cover.photoUrls[0] ?? null,
    };
    try {
      await update.mutateAsync(pickChangedFields(request, originalCompany));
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
