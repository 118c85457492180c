import { useState } from 'react';

import {
  Button,
  FormScreen,
  FormSkeleton,
  hasQueryContent,
  leaveForm,
  OfflineHint,
  QueryView,
  Row,
  StackScreen,
  WriteButton,
} from '../../../components/ui';
import { useOwnCompanyQuery } from '../api';
import { StorefrontFields } from '../components/StorefrontFields';
import { StorefrontPreviewSheet } from '../components/StorefrontPreviewSheet';
import { useStorefrontForm } from '../useStorefrontForm';

const TITLE = 'Edit storefront';

function StorefrontEditor({ company }) {
  const storefront = useStorefrontForm(company, () => leaveForm('Storefront saved'));
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const footer = (
    <>
      <OfflineHint />
      <Row>
        <Button fill label="Preview" variant="muted" onPress={() => setIsPreviewOpen(true)} />
        <WriteButton fill label="Save" loading={storefront.isBusy} onPress={storefront.submit} />
      </Row>
    </>
  );

  return (
    <FormScreen
      title={TITLE}
      form={storefront.form}
      isDirty={storefront.logo.isDirty || storefront.cover.isDirty}
      isSaved={storefront.isSaved}
      footer={footer}
    >
      <StorefrontFields storefront={storefront} />
      <StorefrontPreviewSheet
        company={company}
        storefront={storefront}
        isOpen={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
      />
    </FormScreen>
  );
}

export function CompanyEditScreen() {
  const query = useOwnCompanyQuery();
  if (hasQueryContent(query)) return <StorefrontEditor company={query.data} />;
  return (
    <StackScreen title={TITLE}>
      <QueryView
        isPage
        query={query}
        subject="your storefront"
        skeleton={<FormSkeleton firstHeight={150} />}
      />
    </StackScreen>
  );
}
