// What qualifies the cards below: active filters, missing items, unsent changes and a running download.
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import Banner from '../../components/Banner.jsx'
import UnsentBanner from '../../components/UnsentBanner.jsx'
import { spacing } from '../../constants/theme.js'
import { selectBoardConnection, selectHasAllItems } from '../../store/storedSelectors.js'
import { useBoard } from './BoardContext.js'
import ActiveFilterChips from './filters/ActiveFilterChips.jsx'
import OfflineSaveBanner from './offline/OfflineSaveBanner.jsx'

export default function BoardNotices({ filters, onFiltersChange }) {
  const { eventId } = useBoard()
  const isOffline = useSelector((state) => selectBoardConnection(state, eventId) === 'offline')
  const hasAllItems = useSelector((state) => selectHasAllItems(state, eventId))

  return (
    <>
      <ActiveFilterChips filters={filters} onChange={onFiltersChange} />
      {isOffline && !hasAllItems && (
        <Banner icon="info" tone="info" message="Only some items are saved on this phone" style={styles.banner} />
      )}
      <UnsentBanner style={styles.banner} />
      <OfflineSaveBanner style={styles.banner} />
    </>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
})
