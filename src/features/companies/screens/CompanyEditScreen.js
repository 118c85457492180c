import { useState } from 'react';

import {
  Button,
  FormScreen,
  hasQueryContent,
  navigateBack,
  OfflineHint,
  QueryView,
  Row,
  RowsSkeleton,
  showToast,
  Skeleton,
  StackScreen,
  WriteButton,
} from '../../../components/ui';
import { useOwnCompanyQuery } from '../api';
import { StorefrontFields } from '../components/StorefrontFields';
import { StorefrontPreviewSheet } from '../components/StorefrontPreviewSheet';
import { useStorefrontForm } from '../useStorefrontForm';

const TITLE = 'Edit storefront';

const SKELETON = (
  <>
    <Skeleton height={150} />
    <RowsSkeleton />
  </>
);

function leaveSavedForm() {
  showToast('Storefront saved');
  navigateBack();
}

function StorefrontEditor({ company }) {
  const storefront = useStorefrontForm(company, leaveSavedForm);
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
      <QueryView query={query} subject="your storefront" skeleton={SKELETON} />
    </StackScreen>
  );
}
