import Constants from 'expo-constants';
import { Linking, StyleSheet } from 'react-native';

import {
  Card,
  Column,
  GroupLabel,
  Icon,
  ListItem,
  Logo,
  RidgeScene,
  RowGroup,
  showErrorToast,
  StackScreen,
  Text,
} from '../../components/ui';
import { radii, spacing } from '../../theme';

const CREDITS = [
  {
    icon: 'map',
    title: 'Maps',
    subtitle: '© Mapbox, © OpenStreetMap contributors',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    icon: 'map-pin',
    title: 'Towns',
    subtitle: 'GeoNames, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'clock',
    title: 'Time zones',
    subtitle: 'timezone-boundary-builder, from OpenStreetMap data, ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    icon: 'globe',
    title: 'Country names',
    subtitle: 'Unicode CLDR, Unicode License v3',
    url: 'https://cldr.unicode.org',
  },
  {
    icon: 'type',
    title: 'Typeface',
    subtitle: 'Manrope, SIL Open Font License 1.1',
    url: 'https://fonts.google.com/specimen/Manrope',
  },
];

function openCredit(url) {
  Linking.openURL(url).catch(() => showErrorToast({ message: "We couldn't open that link." }));
}

export function AboutScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen title="About">
      <Card padding="sm" gap="none">
        <RidgeScene isBanner style={styles.scene} />
        <Column gap="sm" align="flex-start" style={styles.introduction}>
          <Logo />
          <Text>
            Find guided days outdoors, or say when you are free and let local guides plan the rest.
          </Text>
          {version && <Text variant="caption">{`Version ${version}`}</Text>}
        </Column>
      </Card>
      <GroupLabel title="Made with" />
      <RowGroup>
        {CREDITS.map(({ url, ...credit }) => (
          <ListItem
            key={url}
            role="link"
            trailing={<Icon name="arrow-up-right" />}
            onPress={() => openCredit(url)}
            {...credit}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  scene: { height: 190, borderRadius: radii.photo },
  introduction: { padding: spacing.sm, paddingTop: spacing.lg },
});
