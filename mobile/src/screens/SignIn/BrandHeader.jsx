// The gradient at the top of Sign In, with the logo, name and tagline.
import { StatusBar } from 'expo-status-bar'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import AppText from '../../components/AppText.jsx'
import BrandMark from '../../components/BrandMark.jsx'
import TrussGradient from '../../components/TrussGradient.jsx'
import { credentialsColumn } from '../../constants/credentialsColumn.js'
import { brandColors, radii, spacing } from '../../constants/theme.js'

const WINDOW_HEIGHT_FRACTION = 1 / 3
// Below this height, the full header would push the password field out of view.
const FULL_HEADER_MIN_WINDOW_HEIGHT = 740

export default function BrandHeader() {
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const isCompact = height < FULL_HEADER_MIN_WINDOW_HEIGHT
  const sizeStyle = { paddingTop: insets.top + spacing.xxl, minHeight: isCompact ? 0 : height * WINDOW_HEIGHT_FRACTION }

  return (
    <TrussGradient trussTop={insets.top + (isCompact ? -spacing.xl : spacing.xxl)} style={[styles.gradient, sizeStyle]}>
      <StatusBar style="light" />
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <BrandMark size={isCompact ? 56 : 64} />
        <View style={styles.names}>
          <AppText variant="display" style={styles.name}>
            Rigday
          </AppText>
          <AppText style={styles.tagline}>The whole show, live on the floor.</AppText>
        </View>
      </View>
    </TrussGradient>
  )
}

const styles = StyleSheet.create({
  gradient: {
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  brand: { ...credentialsColumn, gap: spacing.lg },
  compactBrand: { flexDirection: 'row', alignItems: 'center' },
  names: { flexShrink: 1 },
  name: { color: brandColors.onGradient },
  tagline: { color: brandColors.onGradientMuted },
})
