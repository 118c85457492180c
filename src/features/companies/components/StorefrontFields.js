import { useWatch } from 'react-hook-form';

import { QueryView, SelectField, Skeleton, TextField } from '../../../components/ui';
import { sizes } from '../../../theme';
import { AvatarField } from '../../uploads/components/AvatarField';
import { CoverField } from '../../uploads/components/CoverField';
import { useCurrenciesQuery } from '../api';
import { STOREFRONT_LIMITS } from '../storefrontSchema';

function toCurrencyOptions(currencies) {
  return currencies
    .map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

function CurrencyField({ control }) {
  return (
    <QueryView
      query={useCurrenciesQuery()}
      subject="the currencies"
      skeleton={<Skeleton height={sizes.input} radius="input" />}
    >
      {({ items }) => (
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          hint="New activities are priced in it."
          options={toCurrencyOptions(items)}
        />
      )}
    </QueryView>
  );
}

/** @param {{ storefront: ReturnType<typeof import('../useStorefrontForm').useStorefrontForm> }} props */
export function StorefrontFields({ storefront }) {
  const { control } = storefront.form;
  const name = useWatch({ control, name: 'name' });
  return (
    <>
      <CoverField uploads={storefront.cover} />
      <AvatarField label="Logo" name={name} tone="dark" uploads={storefront.logo} />
      <TextField
        control={control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
      />
      <CurrencyField control={control} />
      <TextField
        control={control}
        name="contactEmail"
        isOptional
        label="Contact email"
        hint="Shown on your storefront and on guests' trips."
        placeholder="hello@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="next"
      />
      <TextField
        multiline
        control={control}
        name="about"
        isOptional
        label="About"
        placeholder="Who you are, and where you take people"
        maxLength={STOREFRONT_LIMITS.about.maxLength}
      />
    </>
  );
}
