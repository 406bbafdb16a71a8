// A change that is waiting to be sent, with the progress of its upload.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import ActionSummary from '../../components/ActionSummary.jsx'
import Card from '../../components/Card.jsx'
import UnsentText from '../../components/UnsentText.jsx'
import OptionSheet from '../../components/OptionSheet.jsx'
import ProgressBar from '../../components/ProgressBar.jsx'
import { spacing } from '../../constants/theme.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useDiscardAction } from '../../hooks/useDiscardAction.js'
import { selectUploadProgress } from '../../store/queueSelectors.js'
import { describeAction } from '../../utils/describeAction.js'

export default function PendingActionCard({ action }) {
  const { eventId, itemId, itemTitle } = action
  const navigation = useNavigation()
  const { showError } = useSnackbar()
  const discardAction = useDiscardAction()
  const uploadProgress = useSelector((state) => selectUploadProgress(state, action.id))
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const { text } = describeAction(action)
  const isUploading = uploadProgress !== undefined
  const options = [
    { label: 'Open item', icon: 'clipboard', onSelect: () => navigation.navigate('ItemDetail', { eventId, itemId }) },
    { label: 'Discard', icon: 'trash-2', isDestructive: true, onSelect: () => discardAction(action).catch(showError) },
  ]

  return (
    <Card style={styles.card}>
      <ActionSummary
        action={action}
        subtitle={itemTitle}
        stateLabel={isUploading ? 'Uploading' : 'Pending'}
        onPress={() => setIsMenuOpen(true)}
      />
      {isUploading && <ProgressBar fraction={uploadProgress} label="Upload" />}
      {text && <UnsentText text={text} />}
      {isMenuOpen && <OptionSheet title="Waiting to send" options={options} onClose={() => setIsMenuOpen(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
})
