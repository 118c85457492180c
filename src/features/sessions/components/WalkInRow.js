import { useState } from 'react';

import {
  Card,
  Column,
  ListItem,
  ModalSheet,
  Notice,
  Row,
  RowGroup,
  showToast,
  Stepper,
  SubmitButton,
  Text,
  WriteButton,
} from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useUpdateSessionMutation } from '../api';
import { isActive } from '../sessionState';

const TITLE = 'Walk-in guests';

function WalkInForm({ session, onSaved }) {
  const mutation = useUpdateSessionMutation(session.id);
  const [requestedCount, setRequestedCount] = useState(session.walkInCount);
  // A refusal refreshes the session, which lowers the maximum.
  const maxCount = session.walkInCount + session.remainingCapacity;
  const walkInCount = Math.min(requestedCount, maxCount);

  function handleSuccess() {
    showToast('Walk-in guests saved');
    onSaved();
  }

  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <Column gap="xxs">
            <Text variant="rowTitle">Places</Text>
            <Text variant="caption">
              {maxCount > 0 ? `Room for up to ${maxCount}` : 'Fully booked'}
            </Text>
          </Column>
          <Stepper
            label="walk-in guests"
            value={walkInCount}
            min={0}
            max={maxCount}
            onChange={setRequestedCount}
          />
        </Row>
      </Card>
      <Notice
        icon="phone"
        message="Count guests who booked by phone or in person, so that nobody books their places in the app."
      />
      {mutation.error && <Notice tone="danger" message={mutation.error.message} />}
      <SubmitButton
        label="Save"
        disabled={walkInCount === session.walkInCount}
        loading={mutation.isPending}
        onPress={() => mutation.mutate({ walkInCount }, { onSuccess: handleSuccess })}
      />
    </>
  );
}

/**
 * The places of guests who booked outside the app, which can be changed until the session ends.
 *
 * @param {{ session: import('../api').Session }} props
 */
export function WalkInRow({ session }) {
  const [isEditing, setIsEditing] = useState(false);
  const hasWalkIns = session.walkInCount > 0;
  if (!hasWalkIns && !isActive(session)) return null;

  const verb = hasWalkIns ? 'Change' : 'Add';
  const editButton = isActive(session) && (
    <WriteButton
      label={verb}
      aria-label={`${verb} walk-in guests`}
      variant="muted"
      size="small"
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <>
      <RowGroup>
        <ListItem
          title={TITLE}
          subtitle={
            hasWalkIns ? formatCount(session.walkInCount, 'place') : 'By phone or in person'
          }
          action={editButton}
        />
      </RowGroup>
      <ModalSheet isOpen={isEditing} title={TITLE} onClose={() => setIsEditing(false)}>
        <WalkInForm session={session} onSaved={() => setIsEditing(false)} />
      </ModalSheet>
    </>
  );
}
