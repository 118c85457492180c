import { View } from 'react-native';

import { Text } from '../../../components/ui';

/** A bold line above a light one. */
export function Headline({ title, subtitle, variant = 'display', style }) {
  return (
    <View accessible role="heading" aria-level={1} style={style}>
      <Text variant={variant}>{title}</Text>
      <Text variant={variant} weight="light">
        {subtitle}
      </Text>
    </View>
  );
}
