// The list of one tab, or its loading, empty, error or not-saved state.
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import Banner from '../../../components/Banner.jsx'
import LoadStateView from '../../../components/LoadStateView.jsx'
import { formColumn, spacing } from '../../../constants/theme.js'
import { useSession } from '../../../context/ServicesContext.js'
import { selectSectionState } from '../../../store/storedSelectors.js'
import { useItemContext } from '../ItemContext.js'
import LoadEarlierButton from './LoadEarlierButton.jsx'

// The user's unsent records are listed even when the stored ones are not available.
const INCOMPLETE_LIST_MESSAGES = {
  unavailable: 'The rest is not saved on this phone',
  error: 'Could not load the rest',
}

/** `section` names the item's records. Each of `rows` has an `id`. Passes `ref` and unlisted props to FlashList. */
export default function RecordList({ section, rows, renderRow, emptyView, ...listProps }) {
  const session = useSession()
  const { item } = useItemContext()
  const { loadState, hasMore } = useSelector((state) => selectSectionState(state, item.id, section))
  const incompleteListMessage = INCOMPLETE_LIST_MESSAGES[loadState]

  if (rows.length === 0) {
    return (
      <View style={styles.frame}>
        {loadState === 'ready' ? emptyView : <LoadStateView loadState={loadState} isCompact />}
      </View>
    )
  }

  const header = (
    <View style={[styles.column, styles.header]}>
      {incompleteListMessage && (
        <Banner
          icon="cloud-off"
          message={incompleteListMessage}
          actionLabel="Retry"
          onPress={session.refresh}
          style={styles.banner}
        />
      )}
      {hasMore && <LoadEarlierButton section={section} earliestId={rows[0].id} />}
    </View>
  )

  // FlashList computes its scroll offsets wrongly when it has a sibling above it, so it gets a parent of its own.
  return (
    <View style={styles.frame}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: row, index }) => <View style={styles.column}>{renderRow(row, index)}</View>}
        ListHeaderComponent={header}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: spacing.md },
  column: { ...formColumn, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.md },
  banner: { marginBottom: spacing.md },
})
