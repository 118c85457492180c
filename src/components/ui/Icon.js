import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../../theme';

const MATERIAL_PREFIX = 'material:';

/**
 * A decorative icon, hidden from screen readers. `name` is a Feather name (`map-pin`) or a
 * MaterialCommunityIcons name with a prefix (`material:hiking`).
 *
 * @param {{ name: string, size?: number, color?: import('../../theme/colors').ColorName }} props
 */
export function Icon({ name, size = 20, color = 'textPrimary' }) {
  const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialCommunityIcons : Feather;
  const glyphName = name.replace(MATERIAL_PREFIX, '');
  return <IconSet aria-hidden name={glyphName} size={size} color={colors[color]} />;
}
