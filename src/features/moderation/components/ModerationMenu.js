import { useState } from 'react';

import { IconButton, ListItem, ModalSheet, RowGroup } from '../../../components/ui';
import { CONTENT_LABELS } from '../contentLabels';
import { openReportForm } from '../reportLink';
import { BlockSheet } from './BlockSheet';

/**
 * A "more" button whose sheet offers to report content and, with `blockTarget`, to block its source.
 *
 * @param {{
 *   label: string,
 *   tone?: import('../../../theme/colors').ToneName,
 *   reportTarget: Parameters<typeof openReportForm>[0],
 *   blockTarget?: import('./BlockSheet').BlockTarget,
 * }} props
 */
export function ModerationMenu({ label, tone, reportTarget, blockTarget }) {
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);

  function handleReport() {
    close();
    openReportForm(reportTarget);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={label}
        tone={tone}
        onPress={() => setOpenSheet('menu')}
      />
      <ModalSheet isOpen={openSheet === 'menu'} title="Something wrong?" onClose={close}>
        <RowGroup>
          <ListItem
            icon="flag"
            iconTone="muted"
            title={`Report this ${CONTENT_LABELS[reportTarget.type]}`}
            subtitle="Ask Wildweek to take a look"
            onPress={handleReport}
          />
          {blockTarget && (
            <ListItem
              icon="slash"
              iconTone="danger"
              title={`Block ${blockTarget.name}`}
              subtitle={
                blockTarget.type === 'company'
                  ? 'Stop seeing their activities'
                  : 'Stop seeing their reviews'
              }
              onPress={() => setOpenSheet('block')}
            />
          )}
        </RowGroup>
      </ModalSheet>
      {openSheet === 'block' && blockTarget && <BlockSheet target={blockTarget} onClose={close} />}
    </>
  );
}
