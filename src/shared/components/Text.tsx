import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorToken, colors, typography, type TypographyToken } from '@shared/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TypographyToken;
  color?: ColorToken;
}

/** All text goes through this component, because native views inherit no font or colour. */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  return <NativeText {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}
