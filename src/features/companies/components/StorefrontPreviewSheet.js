import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ModalSheet } from '../../../components/ui';
import { spacing } from '../../../theme';
import { CompanyAbout } from './CompanyAbout';
import { CompanyCover } from './CompanyCover';
import { CompanyIntro } from './CompanyIntro';

function UnsavedStorefront({ company, storefront }) {
  const values = useWatch({ control: storefront.form.control });
  const preview = {
    ...company,
    name: values.name.trim(),
    about: values.about.trim(),
    contactEmail: values.contactEmail.trim(),
    logoUrl: storefront.logo.photos[0]?.previewUri,
    coverUrl: storefront.cover.photos[0]?.previewUri,
    coverBlurhash: null,
  };
  return (
    <>
      <CompanyCover isBanner company={preview} style={styles.cover} />
      <CompanyIntro company={preview} />
      <CompanyAbout company={preview} />
    </>
  );
}

/** The top of the public profile, with the form's unsaved changes. */
export function StorefrontPreviewSheet({ company, storefront, isOpen, onClose }) {
  return (
    <ModalSheet title="Preview" isOpen={isOpen} onClose={onClose}>
      <UnsavedStorefront company={company} storefront={storefront} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.2, marginHorizontal: -spacing.gutter },
});
