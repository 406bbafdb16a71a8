// The last row of the checklist, for those who may add entries.
import { StyleSheet } from 'react-native'
import { LIMITS } from '@rigday/domain'
import ListRow from '../../../components/ListRow.jsx'
import CardSegment from '../list/CardSegment.jsx'

export default function AddEntryRow({ entryCount, onPress }) {
  const isFull = entryCount >= LIMITS.checklistEntriesPerItem
  const stateProps = isFull
    ? {
        disabled: true,
        subtitle: `This checklist has ${entryCount} entries. The limit is ${LIMITS.checklistEntriesPerItem}.`,
      }
    : { tone: 'accent' }

  return (
    <CardSegment isLast>
      <ListRow icon="plus" title="Add entry" onPress={onPress} style={styles.row} {...stateProps} />
    </CardSegment>
  )
}

const styles = StyleSheet.create({
  // Centres the 20 pt icon under the 28 pt checkboxes and aligns the title with the entries' text.
  row: { flex: 1, gap: 16, paddingLeft: 20 },
})
