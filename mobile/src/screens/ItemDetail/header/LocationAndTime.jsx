// The item's location and time window, each after its icon.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import Icon from '../../../components/Icon.jsx'
import { spacing } from '../../../constants/theme.js'
import { useItemFacts } from '../useItemFacts.js'

export default function LocationAndTime() {
  const { locationName, timeWindow } = useItemFacts()
  const facts = [
    { icon: 'map-pin', text: locationName },
    { icon: 'clock', text: timeWindow },
  ]

  return (
    <View style={styles.facts}>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={15} />
          <AppText variant="captionStrong" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
})
