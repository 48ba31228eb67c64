import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
}

/** Applies the system's text size as a phone does; react-native-web has a fixed `fontScale` of 1. */
export function installFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleStyle(props, fontScale) }, ref);
  }

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
