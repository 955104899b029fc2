import { clsx } from 'clsx';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { DirectionContext } from '@shared/i18n/DirectionContext';
import {
  type ColorToken,
  colors,
  maxHeadingFontScales,
  typography,
  type TypographyToken,
} from '@shared/theme/tokens';

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

interface TextProps extends NativeTextProps {
  variant?: TypographyToken;
  color?: ColorToken;
}

/** All text goes through this component, because native views inherit no font or colour. */
export function Text({
  variant = 'body',
  color = 'text',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const isRightToLeft = useContext(DirectionContext) === 'rtl';
  // React Native reads `left` as the start of the layout. `text-center` takes precedence.
  const classes = isRightToLeft ? clsx('text-left', className) : className;
  return (
    <NativeText
      maxFontSizeMultiplier={maxHeadingFontScales[variant]}
      {...props}
      className={classes}
      // Text without classes does not need NativeWind's wrapper component.
      cssInterop={classes === undefined ? false : undefined}
      // Letter spacing would separate the joined letters of Arabic.
      style={[
        variantStyles[variant],
        colorStyles[color],
        isRightToLeft && { letterSpacing: 0 },
        style,
      ]}
    />
  );
}
