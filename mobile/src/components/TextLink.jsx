// A text-only button with a 44 pt target.
import { StyleSheet } from 'react-native'
import { maxFontScales, sizes, spacing } from '../constants/theme.js'
import AppText from './AppText.jsx'
import PressableScale from './PressableScale.jsx'

const HIT_SLOP = { left: spacing.sm, right: spacing.sm }

export default function TextLink({ label, variant = 'bodyStrong', tone = 'accent', style, ...pressableProps }) {
  return (
    <PressableScale accessibilityLabel={label} hitSlop={HIT_SLOP} style={[styles.link, style]} {...pressableProps}>
      <AppText variant={variant} tone={tone} maxFontSizeMultiplier={maxFontScales.fixedBar}>
        {label}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
})
