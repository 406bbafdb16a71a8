// A completion that was started and not confirmed. It stays reachable here even when its item is done or gone.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import ActionSummary from '../../components/ActionSummary.jsx'
import Card from '../../components/Card.jsx'
import { spacing } from '../../constants/theme.js'

export default function CompletionDraftCard({ draft: { eventId, itemId, itemTitle, note, file } }) {
  const navigation = useNavigation()

  return (
    <Card style={styles.card}>
      <ActionSummary
        action={{ kind: 'completeItem', eventId, itemId, payload: { note, file } }}
        subtitle={itemTitle}
        onPress={() => navigation.navigate('CompleteItem', { eventId, itemId })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
})
