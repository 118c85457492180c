import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleFontProps(props, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledFont = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledFont] };
}

/**
 * Approximates a phone's text size setting, which a browser lacks: scales text up to its
 * `maxFontSizeMultiplier`, and reports `fontScale` in the window's dimensions.
 */
export function emulateFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleFontProps(props, fontScale), ref);
  }
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}
