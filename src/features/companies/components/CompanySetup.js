import { router } from 'expo-router';

import { showToast, SubmitButton, TabFormScreen, Text } from '../../../components/ui';
import { SettingsButton } from '../../profile/components/SettingsButton';
import { useStorefrontForm } from '../useStorefrontForm';
import { StorefrontFields } from './StorefrontFields';

function handleSaved() {
  showToast('Your company is ready');
  // The Dashboard offers the next of the first steps.
  router.navigate('/dashboard');
}

/** The Company tab of a company that has no currency yet. */
export function CompanySetup({ company }) {
  const storefront = useStorefrontForm(company, handleSaved);
  return (
    <TabFormScreen
      eyebrow="Welcome"
      title="Set up company"
      actions={<SettingsButton />}
      form={storefront.form}
      footer={
        <SubmitButton
          label="Finish set-up"
          loading={storefront.isBusy}
          onPress={storefront.submit}
        />
      }
    >
      <Text>Only the name and currency are required. You can add the rest later.</Text>
      <StorefrontFields storefront={storefront} />
    </TabFormScreen>
  );
}
