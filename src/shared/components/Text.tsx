import { type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { DirectionContext } from '@shared/i18n/DirectionContext';
import { type ColorToken, colors, typography, type TypographyToken } from '@shared/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TypographyToken;
  color?: ColorToken;
}

// Letter spacing would separate the joined letters of Arabic.
const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl', letterSpacing: 0 } as const;

/** All text goes through this component, because native views inherit no font or colour. */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const directionStyle = useContext(DirectionContext) === 'rtl' && RIGHT_TO_LEFT_STYLE;
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color] }, directionStyle, style]}
    />
  );
}
