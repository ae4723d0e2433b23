import type { TextStyle } from 'react-native';

export const lightColors = {
  canvasTop: '#D9FBF4',
  canvasBottom: '#F4FBFA',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  line: '#E2E8F0',
  track: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  textCaption: '#5B6B80',
  brand: '#14B8A6',
  brandText: '#0F766E',
  brandWash: '#DDFAF4',
  buttonStart: '#0F8479',
  buttonEnd: '#0F6B66',
  onButton: '#FFFFFF',
  green: '#047857',
  greenWash: '#DCFCE7',
  amber: '#92400E',
  amberWash: '#FEF3C7',
  red: '#B91C1C',
  redWash: '#FEE2E2',
  signalBody: '#2A3448',
  signalOff: '#52607A',
  signalGreen: '#34D399',
  signalRed: '#FB7185',
  scrim: 'rgba(11, 18, 32, 0.45)',
  shadow: 'rgba(15, 70, 66, 0.09)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  canvasTop: '#0B2B30',
  canvasBottom: '#0B1220',
  card: '#161F33',
  inset: '#222D45',
  line: '#2A3448',
  track: '#43506B',
  text: '#F4F7FB',
  textSecondary: '#C3CCDC',
  textCaption: '#A8B3C7',
  brand: '#2DD4BF',
  brandText: '#5EEAD4',
  brandWash: '#123B41',
  buttonStart: '#5EEAD4',
  buttonEnd: '#2DD4BF',
  onButton: '#06231F',
  green: '#6EE7B7',
  greenWash: '#0F3A30',
  amber: '#FCD34D',
  amberWash: '#43330F',
  red: '#FDA4AF',
  redWash: '#4A1D28',
  signalBody: '#35425C',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const tones = {
  neutral: { text: 'textSecondary', background: 'inset' },
  brand: { text: 'brandText', background: 'brandWash' },
  green: { text: 'green', background: 'greenWash' },
  amber: { text: 'amber', background: 'amberWash' },
  red: { text: 'red', background: 'redWash' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  extraBold: 'Pretendard-ExtraBold',
};

const { medium, semiBold, extraBold } = fontFamilies;

export const textVariants = {
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: extraBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  time: {
    fontFamily: extraBold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  timeSmall: { fontFamily: extraBold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  cardTitle: { fontFamily: extraBold, fontSize: 17, lineHeight: 24 },
  section: { fontFamily: extraBold, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: semiBold, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

/** WCAG asks for text up to 200%. Beyond that, a time no longer fits across a phone. */
export const MAX_SYSTEM_FONT_SCALE = 2;

export type TextVariant = keyof typeof textVariants;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { card: 24, button: 20, field: 16, tile: 14, pill: 999 };
export const sizes = { touchTarget: 44, button: 56, pagerBar: 64, maxColumnWidth: 480 };

export type SpacingName = keyof typeof spacing;
