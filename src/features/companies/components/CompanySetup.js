import { showToast, SubmitButton, TabFormScreen, Text } from '../../../components/ui';
import { SettingsButton } from '../../profile/components/SettingsButton';
import { useStorefrontForm } from '../useStorefrontForm';
import { StorefrontFields } from './StorefrontFields';

/** The Company tab of a company that has no currency yet. */
export function CompanySetup({ company }) {
  const storefront = useStorefrontForm(company, () => showToast('Your storefront is ready'));
  return (
    <TabFormScreen
      eyebrow="Welcome"
      title="Set up storefront"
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
      <Text>This is the page that adventurers see. You can change all of it later.</Text>
      <StorefrontFields storefront={storefront} />
    </TabFormScreen>
  );
}
