// Design tokens: colours, type, spacing and sizes.
const NAVY = '#0A1026'
const WHITE = '#FFFFFF'

/** Colours that are the same in light and dark. */
export const brandColors = {
  gradient: [NAVY, '#065F46'],
  onGradient: WHITE,
  onGradientMuted: '#D5DEE8',
  highlight: '#34D399',
  logoBackground: '#10B981',
  logoForeground: NAVY,
  avatars: ['#6D28D9', '#0E7490', '#B45309', '#BE185D', '#1D4ED8', '#475569'],
  onAvatar: WHITE,
  white: WHITE,
}

// A tone is a `text` colour on its `tint` background.
export const lightPalette = {
  background: '#F5F6F8',
  surface: WHITE,
  surfaceVariant: '#EBEDF1',
  selectedSegment: WHITE,
  border: '#E1E4EA',
  controlBorder: '#D5D9E2',
  text: NAVY,
  textMuted: '#566074',
  accent: '#10B981',
  onAccent: NAVY,
  accentText: '#047857',
  accentTint: '#D1FAE5',
  inverseSurface: '#1A213B',
  onInverse: '#F1F5F9',
  inverseAccent: '#34D399',
  scrim: 'rgba(10, 16, 38, 0.6)',
  shimmer: ['#FFFFFF00', '#FFFFFFB0', '#FFFFFF00'],
  cardShadow: '0 1px 2px rgba(10, 16, 38, 0.06)',
  floatingShadow: '0 6px 18px rgba(10, 16, 38, 0.22)',
  tones: {
    neutral: { text: '#566074', tint: '#EBEDF1' },
    accent: { text: '#047857', tint: '#D1FAE5' },
    todo: { text: '#475569', tint: '#E8ECF2' },
    info: { text: '#1D4ED8', tint: '#DFEAFE' },
    error: { text: '#B91C1C', tint: '#FEE5E5' },
    success: { text: '#047857', tint: '#D1FAE5' },
    warning: { text: '#92400E', tint: '#FEF0C7' },
  },
}

export const darkPalette = {
  background: NAVY,
  surface: '#1A213B',
  surfaceVariant: '#252D4B',
  selectedSegment: NAVY,
  border: '#2A3150',
  controlBorder: '#3A4368',
  text: '#F1F5F9',
  textMuted: '#A3B0C5',
  accent: '#34D399',
  onAccent: NAVY,
  accentText: '#34D399',
  accentTint: '#0B3F35',
  inverseSurface: '#F1F5F9',
  onInverse: NAVY,
  inverseAccent: '#047857',
  scrim: 'rgba(2, 4, 12, 0.72)',
  shimmer: ['#1A213B00', '#1A213BB0', '#1A213B00'],
  cardShadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 6px 18px rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { text: '#A3B0C5', tint: '#252D4B' },
    accent: { text: '#34D399', tint: '#0B3F35' },
    todo: { text: '#CBD5E1', tint: '#2E3756' },
    info: { text: '#93C5FD', tint: '#1B3263' },
    error: { text: '#FCA5A5', tint: '#4F1F2E' },
    success: { text: '#6EE7B7', tint: '#0B3F35' },
    warning: { text: '#FCD34D', tint: '#45351A' },
  },
}

export const typography = {
  display: { fontFamily: 'Outfit_700Bold', fontSize: 32, lineHeight: 38 },
  title: { fontFamily: 'Outfit_700Bold', fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: 'Outfit_600SemiBold', fontSize: 19, lineHeight: 24 },
  cardTitle: { fontFamily: 'Outfit_600SemiBold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Outfit_600SemiBold', fontSize: 16, lineHeight: 20 },
  body: { fontFamily: 'PlusJakartaSans_400Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 12, lineHeight: 16 },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radii = { label: 8, control: 12, card: 16, sheet: 24, pill: 999 }

export const sizes = { touchTarget: 44, primaryButton: 54, formWidth: 640, wideLayoutWidth: 900 }

/** The largest text scale of content, and of bars and headers that stay on screen while the content scrolls. */
export const maxFontScales = { content: 2, fixedBar: 1.3 }

/** Centres a form or a single-column list on a wide screen. */
export const formColumn = { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' }
