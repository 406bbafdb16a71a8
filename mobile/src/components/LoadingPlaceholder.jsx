// Shimmering blocks in the shape of the content that is loading.
import { useEffect, useState } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { LinearGradient } from 'expo-linear-gradient'
import { formColumn, radii, sizes, spacing } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'
import { useReducedMotion } from '../hooks/useReducedMotion.js'
import { useStyles } from '../hooks/useStyles.js'
import Card from './Card.jsx'

const TITLE_WIDTHS = ['72%', '56%', '80%', '64%']
const HIGHLIGHT_BAND_WIDTH = 160
const SHIMMER_DURATION_MS = 1400

/** `shape` is 'cards' for board cards or 'rows' for rows with a leading tile. */
export default function LoadingPlaceholder({ shape = 'rows' }) {
  const { palette } = useTheme()
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  const [translateX] = useState(() => new Animated.Value(-HIGHLIGHT_BAND_WIDTH))

  useEffect(() => {
    if (isMotionReduced) return undefined
    const animation = Animated.loop(
      Animated.timing(translateX, { toValue: sizes.formWidth, duration: SHIMMER_DURATION_MS, useNativeDriver: true }),
    )
    animation.start()
    return () => animation.stop()
  }, [isMotionReduced, translateX])

  return (
    <View accessible accessibilityRole="progressbar" accessibilityLabel="Loading" style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          {shape === 'rows' && <View style={[styles.block, styles.tile]} />}
          <View style={styles.lines}>
            <View style={[styles.block, styles.title, { width }]} />
            <View style={[styles.block, styles.caption]} />
            {shape === 'cards' && <View style={[styles.block, styles.label]} />}
          </View>
          {shape === 'cards' && <View style={[styles.block, styles.avatar]} />}
          <Animated.View style={[styles.shimmer, { transform: [{ translateX }] }]}>
            <LinearGradient colors={palette.shimmer} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
          </Animated.View>
        </Card>
      ))}
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    list: { ...formColumn, flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: spacing.lg, overflow: 'hidden' },
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: 10 },
    block: { borderRadius: radii.label, backgroundColor: palette.surfaceVariant },
    tile: { width: 44, height: 44, borderRadius: radii.control },
    title: { height: 16 },
    caption: { width: '44%', height: 12 },
    label: { width: 72, height: 22 },
    avatar: { width: 28, height: 28, alignSelf: 'flex-end', borderRadius: radii.pill },
    shimmer: { position: 'absolute', top: 0, bottom: 0, left: 0, width: HIGHLIGHT_BAND_WIDTH },
  })
