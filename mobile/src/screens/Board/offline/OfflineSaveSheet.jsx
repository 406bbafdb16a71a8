// Saves the details of the items on the board, then offers to download their files, stating the size first.
import prettyBytes from 'pretty-bytes'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import Banner from '../../../components/Banner.jsx'
import BottomSheet from '../../../components/BottomSheet.jsx'
import Button from '../../../components/Button.jsx'
import IconTile from '../../../components/IconTile.jsx'
import Label from '../../../components/Label.jsx'
import ListRow from '../../../components/ListRow.jsx'
import ProgressBar from '../../../components/ProgressBar.jsx'
import RowGroup from '../../../components/RowGroup.jsx'
import { useSession } from '../../../context/ServicesContext.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { selectOfflineSave } from '../../../store/storedSelectors.js'
import { getErrorMessage } from '../../../utils/errorMessages.js'
import { formatCount } from '../../../utils/text.js'
import { useBoard } from '../BoardContext.js'
import { useOfflineEstimate } from './useOfflineEstimate.js'

const SAVED_LABEL = <Label text="Saved" icon="check" tone="success" />

function describeFiles(estimate) {
  if (!estimate) return 'Size not known yet'
  if (estimate.fileCount === 0) return 'Nothing left to download'
  return `${formatCount(estimate.fileCount, 'file')} · ${prettyBytes(estimate.sizeBytes)}`
}

export default function OfflineSaveSheet({ itemIds, onClose }) {
  const { eventId } = useBoard()
  const { downloads } = useSession()
  const { showSnackbar, showError } = useSnackbar()
  const { estimate, error, retry } = useOfflineEstimate(eventId, itemIds)
  const preparedCount = useSelector((state) => selectOfflineSave(state)?.completedCount ?? 0)
  const itemCountText = formatCount(itemIds.length, 'item')

  // The download outlives the sheet. OfflineSaveBanner shows its progress.
  function downloadFiles() {
    onClose()
    downloads
      .saveOffline(eventId, itemIds)
      .then(() => showSnackbar({ message: `${itemCountText} saved for offline` }), showError)
  }

  function getButtonProps() {
    if (error) return { label: 'Retry', icon: 'refresh-cw', onPress: retry }
    if (!estimate) return { label: 'Cancel', variant: 'secondary', onPress: onClose }
    if (estimate.fileCount === 0) return { label: 'Done', onPress: onClose }
    return { label: `Download ${prettyBytes(estimate.sizeBytes)}`, icon: 'download', onPress: downloadFiles }
  }

  const progressBar = (
    <ProgressBar fraction={preparedCount / itemIds.length} label="Saving item details" style={styles.progressBar} />
  )

  return (
    <BottomSheet title="Save for offline" footer={<Button {...getButtonProps()} />} onClose={onClose}>
      <AppText color="textMuted">Keep the items that are on your board now, so that they open with no signal.</AppText>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="check-square" tone="accent" />}
          title="Item details"
          subtitle={itemCountText}
          trailing={estimate ? SAVED_LABEL : !error && progressBar}
        />
        <ListRow
          leading={<IconTile icon="file-text" tone="info" />}
          title="Files"
          subtitle={describeFiles(estimate)}
          trailing={estimate?.fileCount === 0 && SAVED_LABEL}
        />
      </RowGroup>
      {error && <Banner isAlert tone="error" message={getErrorMessage(error)} />}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  progressBar: { width: 96 },
})
