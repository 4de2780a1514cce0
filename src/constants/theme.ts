import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#1B5FD6',
  primaryPressed: '#164FB5',
  primaryTint: '#E8F3FF',
  text: '#0C1B33',
  textSecondary: '#565D6B',
  textInverse: '#FFFFFF',
  surface: '#FFFFFF',
  page: '#EEF1F4',
  imageFill: '#F2F3F5',
  hairline: '#E2E4E8',
  inputBorder: '#CBD0D8',
  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  success: '#166534',
  successFill: '#DCFCE7',
  pending: '#B4400B',
  pendingFill: '#FFEDD5',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  accent: '#FFC53D',
  track: '#E3E6EB',
  scrim: 'rgba(12, 27, 51, 0.5)',
  textInverseSecondary: '#D5E0F5',
  surfaceOnBrand: 'rgba(255, 255, 255, 0.14)',
} as const;

export type ColorName = keyof typeof colors;

export const brandGradient = ['#0C1B33', '#143A82', '#1B5FD6'] as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const fontWeights = {
  [fonts.regular]: '400',
  [fonts.medium]: '500',
  [fonts.semibold]: '600',
  [fonts.bold]: '700',
} as const;

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 10, card: 12, sheet: 20, full: 999 } as const;

export const sizes = {
  control: 48,
  header: 52,
  touchTarget: 44,
  icon: 22,
  iconMedium: 18,
  iconSmall: 14,
  thumbnail: 48,
  border: 1,
  borderSelected: 2,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(12, 27, 51, 0.14)',
  floating: '0 6px 20px rgba(12, 27, 51, 0.25)',
} as const;

/** The text and fill colours of status pills and notices. */
export const tones = {
  info: { text: 'info', fill: 'infoFill' },
  success: { text: 'success', fill: 'successFill' },
  pending: { text: 'pending', fill: 'pendingFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  neutral: { text: 'textSecondary', fill: 'page' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
