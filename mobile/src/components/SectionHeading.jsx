// The small upper-case heading above a group.
import { StyleSheet } from 'react-native'
import AppText from './AppText.jsx'

export default function SectionHeading({ title, style }) {
  return (
    <AppText variant="label" color="textMuted" accessibilityRole="header" style={[styles.heading, style]}>
      {title}
    </AppText>
  )
}

const styles = StyleSheet.create({
  heading: { letterSpacing: 0.6, textTransform: 'uppercase' },
})
