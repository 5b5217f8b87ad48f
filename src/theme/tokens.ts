const navigationColors = {
  onNavigation: '#ffffff',
  onNavigationMuted: '#c2cde3',
  navigationLink: '#9ebef8',
  brandAmber: '#fe9a00',
  /** Printed documents are white in both themes. */
  paper: '#ffffff',
}

export const lightColors = {
  ...navigationColors,
  background: '#f5f7fc',
  card: '#ffffff',
  foreground: '#0f1828',
  mutedForeground: '#576172',
  primary: '#122f67',
  onPrimary: '#f9fafd',
  accent: '#e2eaf7',
  muted: '#ebeff5',
  border: '#d8dde5',
  divider: '#ebeff5',
  backdrop: 'rgba(15, 24, 40, 0.55)',
  navigationBackground: '#0d244f',
  navigationActive: '#274580',
  inflow: '#007853',
  inflowTint: '#d9f0e8',
  outflow: '#1e4798',
  outflowTint: '#dde3f0',
  tax: '#7f22fe',
  taxTint: '#ecdeff',
  warning: '#a35700',
  warningTint: '#fbead9',
  destructive: '#d40014',
  destructiveTint: '#fde6e7',
  chartBar: '#a4d0c1',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  ...navigationColors,
  background: '#111620',
  card: '#181f2c',
  foreground: '#ebeff4',
  mutedForeground: '#a1a8b5',
  primary: '#9ebef8',
  onPrimary: '#081733',
  accent: '#263246',
  muted: '#222a38',
  border: '#343a45',
  divider: '#262e3c',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  navigationBackground: '#050d1c',
  navigationActive: '#1a2d51',
  inflow: '#00bc7d',
  inflowTint: '#133e3c',
  outflow: '#a5bcf9',
  outflowTint: '#343e55',
  tax: '#ab8fff',
  taxTint: '#343356',
  warning: '#fe9a00',
  warningTint: '#463823',
  destructive: '#ff6c6e',
  destructiveTint: '#462d38',
  chartBar: '#0f5a4a',
}

/** Text and background colours for badges, icon tiles and notices. */
export const TONES = {
  primary: { text: 'primary', background: 'accent' },
  neutral: { text: 'mutedForeground', background: 'muted' },
  inflow: { text: 'inflow', background: 'inflowTint' },
  outflow: { text: 'outflow', background: 'outflowTint' },
  tax: { text: 'tax', background: 'taxTint' },
  warning: { text: 'warning', background: 'warningTint' },
  destructive: { text: 'destructive', background: 'destructiveTint' },
} satisfies Record<string, { text: ColorName; background: ColorName }>

export type Tone = keyof typeof TONES

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 }
export type Spacing = keyof typeof spacing

export const radius = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 }

export const shadows = {
  card: '0 2px 6px rgba(15, 24, 40, 0.06)',
  floating: '0 6px 16px rgba(5, 13, 28, 0.28)',
}

export const MIN_TOUCH_SIZE = 48
export const MOTION_DURATION_MS = 200

/** This family has IBM Plex Sans's Latin letters too, so Hindi names match the text around them. */
export const fontFamilies = {
  regular: 'IBMPlexSansDevanagari_400Regular',
  medium: 'IBMPlexSansDevanagari_500Medium',
  semibold: 'IBMPlexSansDevanagari_600SemiBold',
}

export const typography = {
  display: { fontSize: 32, lineHeight: 44, fontFamily: fontFamilies.semibold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semibold },
  heading: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semibold },
  bodyMedium: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 19, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: fontFamilies.regular },
  small: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.medium },
}

export type TextVariant = keyof typeof typography
