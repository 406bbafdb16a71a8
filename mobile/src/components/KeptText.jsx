// The text of an unsent change, in full and selectable so that it can be copied.
import { StyleSheet } from 'react-native'
import { radii, spacing } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'

export default function KeptText({ text }) {
  return (
    <AppText selectable style={useStyles(createStyles).text}>
      {text}
    </AppText>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    text: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: palette.background,
    },
  })
