import { shadows, sizes } from '../../theme';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * A round button with an icon. `label` is what a screen reader announces; `floating` adds the
 * shadow that it needs over a map or photo.
 *
 * @param {import('react-native').PressableProps & {
 *   icon: string,
 *   label: string,
 *   tone?: import('../../theme/colors').ToneName,
 *   floating?: boolean,
 *   repeatable?: boolean,
 * }} props
 */
export function IconButton({ icon, label, tone = 'surface', floating, disabled, ...props }) {
  return (
    <Touchable aria-label={label} disabled={disabled} {...props}>
      <IconCircle
        icon={icon}
        tone={tone}
        size={sizes.touchTarget}
        color={disabled ? 'textDisabled' : undefined}
        style={floating && shadows.floating}
      />
    </Touchable>
  );
}
