// The inset line between two rows.
import { StyleSheet, View } from 'react-native'
import { spacing } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'

export default function Divider() {
  return <View style={useStyles(createStyles).divider} />
}

const createStyles = (palette) =>
  StyleSheet.create({
    divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: palette.border },
  })
