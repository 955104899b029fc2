import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.body, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    background: colors.background,
    surface: colors.surface1,
    onSurface: colors.text,
    surfaceVariant: colors.surface4,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.surface4,
    inverseOnSurface: colors.text,
    inversePrimary: colors.primary,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface1,
    text: colors.text,
    border: colors.surface3,
    notification: colors.dangerFill,
  },
  fonts: {
    regular: { fontFamily: fonts.body, fontWeight: 'normal' },
    medium: { fontFamily: fonts.bodyMedium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.headingBold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.heading, fontWeight: 'normal' },
  },
};
