import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize === undefined || props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

function isForwardRef(component: object): component is ForwardRefComponent {
  return 'render' in component;
}

function scaleComponent(component: object, fontScale: number): void {
  if (!isForwardRef(component)) throw new Error('Invalid component: expected a forwardRef object');
  const { render } = component;
  component.render = (props, ref): ReactNode => render(scaleTextProps(props, fontScale), ref);
}

/** react-native-web has no font scale. This applies one by the rules of React Native. */
export function simulateFontScale(fontScale: number): void {
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);

  function setFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  Dimensions.addEventListener('change', setFontScale);
  setFontScale();
}
