import { FormSkeleton, QueryView, StackScreen } from '../../../components/ui';

/**
 * Stands in for ActivityForm while `query` has no content, with its loading and error states.
 *
 * @param {{ title: string, subject: string, query: import('@tanstack/react-query').UseQueryResult }} props
 */
export function FormLoadingScreen({ title, subject, query }) {
  return (
    <StackScreen title={title}>
      <QueryView
        isPage
        query={query}
        subject={subject}
        skeleton={<FormSkeleton firstHeight={104} />}
      />
    </StackScreen>
  );
}
