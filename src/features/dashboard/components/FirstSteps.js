import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  ListItem,
  ProgressBar,
  RowGroup,
  Text,
} from '../../../components/ui';
import { colors } from '../../../theme';

const STEPS = [
  {
    flag: 'isSetUp',
    icon: 'briefcase',
    title: 'Set up your company',
    subtitle: 'Your currency, logo and a few words',
    action: 'Set up company',
    href: '/company-setup',
  },
  {
    flag: 'hasPublishedActivity',
    icon: 'map',
    title: 'Publish an activity',
    subtitle: 'What you offer and where you meet',
    action: 'Post activity',
    href: '/listings/new',
  },
  {
    flag: 'hasSession',
    icon: 'calendar',
    title: 'Schedule a session',
    subtitle: 'It puts you on the map',
    action: 'Add session',
    href: '/sessions/new',
  },
];

/** Whether the company has yet to get on the map. One that has had a booking is never new again. */
export function isNewCompany(firstSteps) {
  return !firstSteps.hasBooking && STEPS.some((step) => !firstSteps[step.flag]);
}

function StepItem({ step, isDone, isNext }) {
  if (isDone)
    return <ListItem icon="check" iconTone="success" title={step.title} subtitle="Done" />;
  return (
    <ListItem
      icon={step.icon}
      iconTone={isNext ? 'accent' : 'page'}
      title={step.title}
      subtitle={step.subtitle}
      onPress={isNext ? () => router.push(step.href) : undefined}
    />
  );
}

/** @param {{ firstSteps: import('../api').Dashboard['firstSteps'] }} props */
export function FirstSteps({ firstSteps }) {
  const doneCount = STEPS.filter((step) => firstSteps[step.flag]).length;
  const nextStep = STEPS.find((step) => !firstSteps[step.flag]);
  return (
    <>
      <Card tone="dark">
        <Column gap="xxs">
          <Text variant="label" color="accent">
            First steps
          </Text>
          <Text variant="title" color="textInverse">
            {`${doneCount} of ${STEPS.length} done`}
          </Text>
        </Column>
        <ProgressBar value={doneCount} max={STEPS.length} color="accent" style={styles.track} />
        <Button
          label={nextStep.action}
          trailingIcon="arrow-right"
          onPress={() => router.push(nextStep.href)}
        />
      </Card>
      <RowGroup>
        {STEPS.map((step) => (
          <StepItem
            key={step.flag}
            step={step}
            isDone={firstSteps[step.flag]}
            isNext={step === nextStep}
          />
        ))}
      </RowGroup>
      <RowGroup tone="accentMuted">
        <ListItem
          icon="trending-up"
          iconTone="surface"
          title="Not sure what to offer?"
          subtitle="See when and where adventurers are free"
          onPress={() => router.navigate('/demand')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.surfaceInverseMuted },
});
