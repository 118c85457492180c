import { useKeyboardState } from 'react-native-keyboard-controller';

import { AdaptiveRow, FormScreen, SelectField, TextField } from '../../../components/ui';
import { getCurrencySymbol } from '../../../lib/money';
import { ACTIVITY_TYPE_OPTIONS, DIFFICULTY_OPTIONS } from '../../activities/activityTypes';
import { PhotoGridField } from '../../uploads/components/PhotoGridField';
import { ACTIVITY_LIMITS } from '../activitySchema';
import { MeetingPointFields } from './MeetingPointFields';
import { SaveButtons } from './SaveButtons';

/**
 * The screen of `useActivityForm`. `banner` stands above the fields and `children` below them.
 * `footerNotice` stays in view above the buttons, for what the user must know before saving.
 *
 * @param {{
 *   editor: ReturnType<typeof import('../useActivityForm').useActivityForm>,
 *   title: string,
 *   isDraft: boolean,
 *   banner?: import('react').ReactNode,
 *   footerNotice?: import('react').ReactNode,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function ActivityForm({ editor, title, isDraft, banner, footerNotice, children }) {
  const { form, uploads, currency, mutation } = editor;
  const { control } = form;
  // Above the keyboard of a small phone, the notice would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <FormScreen
      form={form}
      title={title}
      isDirty={uploads.isDirty}
      isSaved={mutation.isSuccess}
      footer={
        <>
          {!isKeyboardVisible && footerNotice}
          <SaveButtons editor={editor} isDraft={isDraft} />
        </>
      }
    >
      {banner}
      <PhotoGridField uploads={uploads} />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Sunrise hike above the fjord"
        maxLength={ACTIVITY_LIMITS.title.maxLength}
        autoCapitalize="words"
        returnKeyType="next"
      />
      <SelectField control={control} name="type" label="Type" options={ACTIVITY_TYPE_OPTIONS} />
      <AdaptiveRow gap="md" align="flex-start">
        <SelectField
          fill
          control={control}
          name="difficulty"
          label="Difficulty"
          options={DIFFICULTY_OPTIONS}
        />
        <TextField
          fill
          control={control}
          name="pricePerPerson"
          label="Price per person"
          prefix={getCurrencySymbol(currency)}
          inputMode="decimal"
          returnKeyType="done"
        />
      </AdaptiveRow>
      <MeetingPointFields form={form} />
      <TextField
        multiline
        control={control}
        isOptional
        name="description"
        label="Description"
        placeholder="What you'll do and what to bring"
        maxLength={ACTIVITY_LIMITS.description.maxLength}
      />
      {children}
    </FormScreen>
  );
}
