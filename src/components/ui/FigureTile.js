import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A large number over its caption, for a Row of tiles. With `onPress` it shows an arrow.
 *
 * @param {{
 *   figure: string | number,
 *   caption: string,
 *   tone?: import('../../theme/colors').ToneName,
 *   onPress?: () => void,
 * }} props
 */
export function FigureTile({ figure, caption, tone, onPress }) {
  return (
    <Card fill tone={tone} onPress={onPress}>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="title">{figure}</Text>
          {onPress && <Icon name="arrow-up-right" />}
        </Row>
        <Text variant="caption">{caption}</Text>
      </Column>
    </Card>
  );
}
