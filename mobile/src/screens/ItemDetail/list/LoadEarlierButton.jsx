// Loads the previous page of a paged tab.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import Button from '../../../components/Button.jsx'
import { spacing } from '../../../constants/theme.js'
import { useSession } from '../../../context/ServicesContext.js'
import { selectBoardConnection } from '../../../store/storedSelectors.js'
import { useItemContext } from '../ItemContext.js'

/** `earliestId` is the id of the first loaded record, which changes when the page arrives. */
export default function LoadEarlierButton({ section, earliestId }) {
  const session = useSession()
  const { item } = useItemContext()
  const isOffline = useSelector((state) => selectBoardConnection(state, item.eventId) === 'offline')
  const [earliestIdAtRequest, setEarliestIdAtRequest] = useState(null)

  function loadEarlierRecords() {
    setEarliestIdAtRequest(earliestId)
    session.loadMoreItemRecords(item.id, section)
  }

  if (isOffline) {
    return (
      <AppText variant="caption" color="textMuted" style={[styles.control, styles.note]}>
        Anything earlier is not saved on this phone.
      </AppText>
    )
  }
  return (
    <Button
      variant="secondary"
      isCompact
      icon="chevrons-up"
      label="Show earlier"
      isLoading={earliestIdAtRequest === earliestId}
      onPress={loadEarlierRecords}
      style={styles.control}
    />
  )
}

const styles = StyleSheet.create({
  control: { marginBottom: spacing.md },
  note: { textAlign: 'center' },
})
