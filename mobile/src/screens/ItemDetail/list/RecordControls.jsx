// The controls at the end of a checklist entry, a comment or a file.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import IconButton from '../../../components/IconButton.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { useSession } from '../../../context/ServicesContext.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { selectQueuedAction } from '../../../store/queueSlice.js'
import { describeFailure } from '../../../utils/describeFailure.js'
import { useItemContext } from '../ItemContext.js'
import FailedActionSheet from '../sheets/FailedActionSheet.jsx'

/** A failed `record` gets Retry and its failure's details. Any other gets a menu button when `hasOptions`. */
export default function RecordControls({ record, name, hasOptions, onOptionsPress }) {
  const { queue } = useSession()
  const { showError } = useSnackbar()
  const { openSheet } = useItemContext()
  const { actionId } = record
  const action = useSelector((state) => selectQueuedAction(state, actionId))
  const menuButtonProps = { variant: 'plain', icon: 'more-vertical', label: `Options for ${name}` }

  if (!action?.failure) return hasOptions && <IconButton {...menuButtonProps} onPress={onOptionsPress} />

  const canRetry = describeFailure(action, {}).recoveryAction === 'retry'
  return (
    <View style={styles.controls}>
      {canRetry && (
        <TextLink
          label="Retry"
          accessibilityLabel={`Retry ${name}`}
          onPress={() => queue.retryAction(actionId).catch(showError)}
        />
      )}
      <IconButton {...menuButtonProps} onPress={() => openSheet(FailedActionSheet, { actionId })} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
})
