import { brandColors, darkPalette, lightPalette, typography } from './theme.js'

const MINIMUM_CONTRAST_RATIO = 4.5

/** Returns the WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function combineColors(textColors, backgroundColors) {
  return textColors.flatMap((textColor) => backgroundColors.map((backgroundColor) => [textColor, backgroundColor]))
}

function listColorPairs(palette) {
  const tones = Object.values(palette.tones)
  const surfaces = [palette.background, palette.surface, palette.surfaceVariant, palette.selectedSegment]
  return [
    ...combineColors(
      [palette.text, palette.textMuted, palette.accentText, ...tones.map((tone) => tone.text)],
      surfaces,
    ),
    ...combineColors(
      [palette.text, palette.textMuted],
      tones.map((tone) => tone.tint),
    ),
    ...combineColors([palette.onInverse, palette.inverseAccent], [palette.inverseSurface]),
    ...tones.map((tone) => [tone.text, tone.tint]),
    [palette.onAccent, palette.accent],
  ]
}

test.each([
  ['light', listColorPairs(lightPalette)],
  ['dark', listColorPairs(darkPalette)],
  ['gradient', combineColors([brandColors.onGradient, brandColors.onGradientMuted], brandColors.gradient)],
  ['highlight', [[brandColors.logoForeground, brandColors.highlight]]],
  ['avatar', combineColors([brandColors.onAvatar], brandColors.avatars)],
])('every %s text and background pair has a contrast of at least 4.5', (_name, colorPairs) => {
  expect(colorPairs.filter((colorPair) => getContrastRatio(...colorPair) < MINIMUM_CONTRAST_RATIO)).toEqual([])
})

test('no type style is smaller than 12', () => {
  expect(Math.min(...Object.values(typography).map((style) => style.fontSize))).toBe(12)
})
