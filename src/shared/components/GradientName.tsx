import { type ReactElement, useId, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text as SvgText } from 'react-native-svg';
import type { Schemas } from '@shared/api/types';
import { nameGradients } from '@shared/cosmetics/art';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { maxHeadingFontScales, typography } from '@shared/theme/tokens';
import { Text } from './Text';

// Android treats `transparent`, which is 0, as no colour, and draws black.
const INVISIBLE_COLOR = '#FFFFFF00';

interface GradientNameProps {
  user: Schemas['User'];
  variant: 'headline' | 'title';
}

/** A username in its equipped gradient. Transparent text underneath sizes it and is read aloud. */
export function GradientName({ user, variant }: GradientNameProps): ReactElement {
  const { t } = useTranslation();
  const name = getDisplayName(t, user);
  const { fontScale } = useWindowDimensions();
  const gradientId = useId();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const stops = nameGradients[user.appearance?.nameColor ?? ''];
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  const scaledFontSize = fontSize * Math.min(fontScale, maxHeadingFontScales[variant] ?? Infinity);

  return (
    <View
      className="max-w-full"
      style={{ direction: 'ltr' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <Text
        variant={variant}
        numberOfLines={1}
        style={stops && layout ? { color: INVISIBLE_COLOR } : undefined}
      >
        {name}
      </Text>
      {stops && layout && (
        <Svg
          aria-hidden
          width={layout.width + 2}
          height={layout.height}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              x1={0}
              y1={0}
              x2={layout.width}
              y2={0}
              gradientUnits="userSpaceOnUse"
            >
              {stops.map((color, index) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <SvgText
            y={layout.height / 2 + scaledFontSize * 0.36}
            fill={`url(#${gradientId})`}
            fontFamily={fontFamily}
            fontSize={scaledFontSize}
            letterSpacing={letterSpacing}
          >
            {name}
          </SvgText>
        </Svg>
      )}
    </View>
  );
}
