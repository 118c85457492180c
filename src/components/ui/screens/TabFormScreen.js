import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../../theme';
import { FormError } from '../forms/FormError';
import { TabHeader } from './Headers';
import { ScreenFrame, useContentPadding } from './ScreenFrame';

/**
 * A form inside a tab. The tab bar takes the bottom edge, so `footer` scrolls with the fields. A
 * tab stays mounted when it is left, so there are no changes to discard.
 *
 * @param {{
 *   form: import('react-hook-form').UseFormReturn,
 *   eyebrow?: string,
 *   title: string,
 *   actions?: import('react').ReactNode,
 *   footer: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props
 */
export function TabFormScreen({ form, footer, children, ...headerProps }) {
  const padding = useContentPadding({ isTab: true });
  return (
    <ScreenFrame>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { gap: spacing.lg }]}
      >
        <TabHeader {...headerProps} />
        {children}
        <FormError control={form.control} />
        {footer}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
