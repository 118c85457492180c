import { View } from 'react-native';

import { Text, useIsShortScreen } from '../../../components/ui';

/** A bold line above a light one. */
export function Headline({ title, subtitle, style }) {
  const variant = useIsShortScreen() ? 'title' : 'display';
  return (
    <View accessible role="heading" aria-level={1} style={style}>
      <Text variant={variant}>{title}</Text>
      <Text variant={variant} weight="light">
        {subtitle}
      </Text>
    </View>
  );
}
