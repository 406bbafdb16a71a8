// A change that was not sent: what it was, why it failed, and what the user can do about it.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { spacing } from '../constants/theme.js'
import { useSession } from '../context/ServicesContext.js'
import { useDiscardAction } from '../hooks/useDiscardAction.js'
import { useExclusiveTask } from '../hooks/useExclusiveTask.js'
import { useNow } from '../hooks/useNow.js'
import { usePostNote } from '../hooks/usePostNote.js'
import { selectEvent, selectStoredItem } from '../store/storedSelectors.js'
import { describeAction } from '../utils/describeAction.js'
import { describeFailure } from '../utils/describeFailure.js'
import ActionSummary from './ActionSummary.jsx'
import AppText from './AppText.jsx'
import Banner from './Banner.jsx'
import Button from './Button.jsx'
import Card from './Card.jsx'
import UnsentText from './UnsentText.jsx'

/** `isOnItemScreen` leaves out the item's title and the link to it. */
export default function FailedActionCard({ action, isOnItemScreen = false }) {
  const { id, eventId, itemId, itemTitle } = action
  const navigation = useNavigation()
  const { queue } = useSession()
  const discardAction = useDiscardAction()
  const postNote = usePostNote()
  const { runTask } = useExclusiveTask()
  const nowMs = useNow()
  const timeZone = useSelector((state) => selectEvent(state, eventId)?.timeZone)
  const storedItem = useSelector((state) => selectStoredItem(state, eventId, itemId))

  const { text } = describeAction(action)
  const { message, tone, explanation, recoveryAction } = describeFailure(action, { storedItem, timeZone, nowMs })
  const hasItemLink = Boolean(itemId) && !isOnItemScreen
  const openItem = () => navigation.navigate('ItemDetail', { eventId, itemId })

  async function addPhotoToFiles() {
    if (text) await postNote({ eventId, itemId, note: text })
    await queue.addConflictPhotoToFiles(id)
  }

  return (
    <Card style={styles.card}>
      <ActionSummary action={action} tone={tone} {...(hasItemLink && { subtitle: itemTitle, onPress: openItem })} />
      {text && <UnsentText text={text} />}
      <Banner
        isAlert={isOnItemScreen}
        tone={tone}
        icon={tone === 'warning' ? 'alert-triangle' : 'alert-circle'}
        message={message}
      />
      {explanation && (
        <AppText variant="caption" color="textMuted">
          {explanation}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          label="Discard"
          onPress={() => runTask(() => discardAction(action))}
          style={styles.button}
        />
        {recoveryAction === 'retry' && (
          <Button isCompact label="Retry" onPress={() => runTask(() => queue.retryAction(id))} style={styles.button} />
        )}
        {recoveryAction === 'addPhotoToFiles' && (
          <Button
            isCompact
            label="Add photo to Files"
            onPress={() => runTask(addPhotoToFiles)}
            style={styles.wideButton}
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  wideButton: { flex: 2 },
})
