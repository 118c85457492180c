import { Fragment } from 'react';

import { GroupLabel, StackScreen } from '../../../components/ui';
import { FactList } from './FactList';
import { Introduction } from './Introduction';

/**
 * @param {{
 *   title: string,
 *   headline: string,
 *   summary: string,
 *   sections: { title: string, facts: Parameters<typeof FactList>[0]['facts'] }[],
 * }} props
 */
export function PolicyScreen({ title, headline, summary, sections }) {
  return (
    <StackScreen title={title}>
      <Introduction variant="section" title={headline}>
        {summary}
      </Introduction>
      {sections.map((section) => (
        <Fragment key={section.title}>
          <GroupLabel title={section.title} />
          <FactList facts={section.facts} />
        </Fragment>
      ))}
    </StackScreen>
  );
}
