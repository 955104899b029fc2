/** The design tokens. NativeWind, react-native-paper and navigation all read this module. */

export const colors = {
  surface0: '#070B24',
  background: '#0C112E',
  surface1: '#151A3B',
  surface2: '#1C2247',
  surface3: '#262D56',
  surface4: '#333B69',
  scrim: '#040619C2',
  text: '#E9EBFF',
  textSecondary: '#BCC2E0',
  textTertiary: '#98A0C8',
  primary: '#B0C6FF',
  primaryStrong: '#5B8FFF',
  primaryContainer: '#233672',
  onPrimary: '#04194A',
  statusActive: '#1FE58A',
  statusActiveContainer: '#0F3340',
  danger: '#FF9AA2',
  dangerFill: '#D42A4C',
  onDangerFill: '#FFFFFF',
  warning: '#FFBE7A',
  onWarning: '#331C00',
  currency: '#FFCF5C',
  onCurrency: '#3A2400',
  onAvatar: '#0E1238',
} as const;

export type ColorToken = keyof typeof colors;

export const gradients = {
  primary: ['#B9CDFF', '#5B8FFF'],
  reward: ['#FFE7A0', '#FFB23E'],
  balance: ['#2436B0', '#7A3CBE'],
  ownBubble: ['#345DD1', '#2A47B4'],
  celebration: ['#3B2FC4', '#1B1F7A', '#0C112E00'],
  call: ['#452485', '#1B1A6B', colors.background],
  voiceBar: ['#12434F', '#1E2A5A'],
  speaking: ['#12434F', '#172447'],
  backdrop: ['#1B2A86', colors.background],
} as const;

export const gameGradients = [
  ['#FF6A5C', '#8E1747'],
  ['#4E86FF', '#1E2490'],
  ['#F5A02E', '#96331A'],
  ['#1FB6E8', '#123F8F'],
  ['#A56BFF', '#431C96'],
  ['#F05FB5', '#6F1A7C'],
] as const;

/** The gradient of an avatar and the colour of the matching name in chat. */
export const identityColors = {
  blue: { gradient: ['#9CC4FF', '#5B8FFF'], name: '#9CC4FF' },
  pink: { gradient: ['#FFB3DD', '#F565A8'], name: '#FF9FD2' },
  amber: { gradient: ['#FFDF8E', '#FF9A3D'], name: '#FFCF8A' },
  violet: { gradient: ['#D5BFFF', '#9673FF'], name: '#CBB4FF' },
  cyan: { gradient: ['#A2EEFF', '#35B4EE'], name: '#8FE0FF' },
  coral: { gradient: ['#FFBFA3', '#FF6F6F'], name: '#FFBFA3' },
  slate: { gradient: ['#DDE3FF', '#8E9BDB'], name: '#DDE3FF' },
  orchid: { gradient: ['#F6B8FF', '#BB6BF2'], name: '#F6B8FF' },
} as const;

export type IdentityColor = keyof typeof identityColors;

/** One family per weight, named after the font file and its PostScript name. */
export const fonts = {
  body: 'Inter-Regular',
  bodyMedium: 'Inter-Medium',
  bodySemiBold: 'Inter-SemiBold',
  headingSemiBold: 'Manrope-SemiBold',
  headingBold: 'Manrope-Bold',
  heading: 'Manrope-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  headline: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  titleLarge: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  titleSmall: { fontFamily: fonts.headingBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 20 },
  buttonCompact: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  overline: {
    fontFamily: fonts.heading,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fonts.headingSemiBold, fontSize: 12, lineHeight: 14 },
  tabLabelActive: { fontFamily: fonts.heading, fontSize: 12, lineHeight: 14 },
  bodyLarge: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  labelLarge: { fontFamily: fonts.bodyMedium, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bodyMedium, fontSize: 15, lineHeight: 21 },
  labelStrong: { fontFamily: fonts.bodySemiBold, fontSize: 15, lineHeight: 21 },
  labelSmall: { fontFamily: fonts.bodySemiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.bodyMedium, fontSize: 12, lineHeight: 16 },
} as const;

export type TypographyToken = keyof typeof typography;

/** Large headings grow less than body text, as both systems' own do, so that their words fit. */
export const maxHeadingFontScales: Partial<Record<TypographyToken, number>> = {
  display: 1.3,
  headline: 1.4,
  titleLarge: 1.6,
};

/** The largest multiple of its size that one-line text in a header, a bar or a tag grows to. */
export const maxBarFontScale = 1.4;

export const radii = {
  tag: 8,
  control: 12,
  input: 16,
  card: 20,
  cardLarge: 24,
  sheet: 28,
  pill: 999,
} as const;

/** The corner radius of an avatar divided by its size. */
export const avatarRadiusRatio = 0.32;

export const sizes = {
  touch: 44,
  composer: 48,
  control: 54,
  header: 56,
  tabBar: 64,
  miniBar: 56,
  rail: 72,
  floatingInset: 12,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  floating: '0px 10px 30px #02041699, 0px 0px 0px 1px #B0C6FF14',
  primary: '0px 6px 20px #5B8FFF47',
  primaryGlow: '0px 10px 44px #5B8FFF73',
  activeGlow: '0px 0px 18px #1FE58A66',
} as const;

export const durationsMs = {
  press: 100,
  fast: 180,
  standard: 240,
  slow: 360,
  levelMeterLoop: 900,
  skeletonLoop: 1200,
  callPulse: 1600,
  toast: 4000,
} as const;
