import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import { FormError } from '../forms/FormError';
import { DiscardGuard } from '../sheets/DiscardGuard';
import { StackHeader } from './Headers';
import { ScreenFooter, ScreenFrame, useContentPadding } from './ScreenFrame';

/**
 * A form that keeps the focused field and `footer` above the keyboard, and shows the form's root
 * error above the footer. It asks before changes are discarded, until `isSaved`. `isDirty` adds
 * changes that live outside the form, such as photos; `confirmDiscard={false}` never asks.
 *
 * @param {{
 *   form: import('react-hook-form').UseFormReturn,
 *   title?: string,
 *   actions?: import('react').ReactNode,
 *   showBack?: boolean,
 *   footer: import('react').ReactNode,
 *   isSaved?: boolean,
 *   isDirty?: boolean,
 *   confirmDiscard?: boolean,
 *   children: import('react').ReactNode,
 * }} props
 */
export function FormScreen({
  form,
  footer,
  isSaved = false,
  isDirty = false,
  confirmDiscard = true,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding({ footer });
  const formState = useFormState({ control: form.control });
  const [footerHeight, setFooterHeight] = useState(0);
  const hasChanges = (formState.isDirty || isDirty) && !isSaved;

  return (
    <ScreenFrame header={<StackHeader {...headerProps} />}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { gap: spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FormError control={form.control} />
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
      {confirmDiscard && <DiscardGuard hasChanges={hasChanges} />}
    </ScreenFrame>
  );
}
