import { showToast, SubmitButton, TabFormScreen, Text } from '../../../components/ui';
import { SettingsButton } from '../../profile/components/SettingsButton';
import { useStorefrontForm } from '../useStorefrontForm';
import { StorefrontFields } from './StorefrontFields';

/** The Company tab of a company that has no currency yet. */
export function CompanySetup({ company }) {
  const storefront = useStorefrontForm(company, () => showToast('Your company is ready'));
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
