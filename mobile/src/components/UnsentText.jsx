// The text of an unsent change, in full and selectable so that it can be copied.
import { StyleSheet, View } from 'react-native'
import { spacing } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'

export default function UnsentText({ text }) {
  return (
    <View style={useStyles(createStyles).quote}>
      <AppText selectable>{text}</AppText>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: palette.controlBorder },
  })
