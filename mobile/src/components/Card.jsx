// A rounded surface, pressable when it has `onPress`.
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import PressableScale from './PressableScale.jsx'

export default function Card({ hasPadding = true, style, ...containerProps }) {
  const styles = useStyles(createStyles)
  const Container = containerProps.onPress ? PressableScale : View

  return <Container style={[styles.card, hasPadding && styles.padding, style]} {...containerProps} />
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.card,
      backgroundColor: palette.surface,
      boxShadow: palette.cardShadow,
      overflow: 'hidden',
    },
    padding: { padding: spacing.lg },
  })
