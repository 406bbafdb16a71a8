// A card's location, time and checklist progress.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import Icon from '../../../components/Icon.jsx'
import { spacing } from '../../../constants/theme.js'

export default function CardDetails({ details }) {
  if (details.length === 0) return null
  return (
    <View style={styles.details}>
      {details.map(({ icon, text }) => (
        <View key={icon} style={styles.detail}>
          <Icon name={icon} size={14} color="textMuted" />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2, marginTop: 2 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})
