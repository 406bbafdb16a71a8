// The item's checklist and its progress.
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { canApplyAction } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import Button from '../../../components/Button.jsx'
import EmptyView from '../../../components/EmptyView.jsx'
import ProgressBar from '../../../components/ProgressBar.jsx'
import { formColumn, spacing } from '../../../constants/theme.js'
import { selectChecklist } from '../../../store/optimisticSelectors.js'
import { useItemContext } from '../ItemContext.js'
import CardSegment from '../list/CardSegment.jsx'
import RecordList from '../list/RecordList.jsx'
import AddEntryRow from './AddEntryRow.jsx'
import ChecklistEntryRow from './ChecklistEntryRow.jsx'
import ChecklistEntrySheet from './ChecklistEntrySheet.jsx'

export default function ChecklistTab() {
  const { item, member, openSheet } = useItemContext()
  const entries = useSelector((state) => selectChecklist(state, item.id))
  const listRef = useRef(null)
  const canAddEntry = canApplyAction('addChecklistEntry', member)
  const doneCount = entries.filter((entry) => entry.done).length

  function openNewEntrySheet() {
    const sortOrder = Math.floor(Math.max(-1, ...entries.map((entry) => entry.sortOrder))) + 1
    openSheet(ChecklistEntrySheet, { sortOrder, onAdded: () => listRef.current?.scrollToEnd() })
  }

  const emptyView = (
    <EmptyView
      isCompact
      icon="check-square"
      title="No checklist yet"
      message={
        canAddEntry ? 'List the steps for the crew to tick off.' : 'A producer or a crew lead can add the steps.'
      }
    >
      {canAddEntry && (
        <Button variant="secondary" isCompact icon="plus" label="Add entry" onPress={openNewEntrySheet} />
      )}
    </EmptyView>
  )

  const footer = canAddEntry ? (
    <View style={styles.column}>
      <AddEntryRow entryCount={entries.length} onPress={openNewEntrySheet} />
    </View>
  ) : null

  return (
    <>
      {entries.length > 0 && (
        <View style={[styles.column, styles.progress]}>
          <ProgressBar label="Checklist progress" fraction={doneCount / entries.length} style={styles.progressBar} />
          <AppText
            variant="captionStrong"
            accessibilityLabel={`${doneCount} of ${entries.length} ticked`}
          >{`${doneCount}/${entries.length}`}</AppText>
        </View>
      )}
      <RecordList
        ref={listRef}
        section="checklist"
        rows={entries}
        renderRow={(entry, index) => (
          <CardSegment isFirst={index === 0} isLast={!canAddEntry && index === entries.length - 1}>
            <ChecklistEntryRow entry={entry} />
          </CardSegment>
        )}
        emptyView={emptyView}
        ListFooterComponent={footer}
      />
    </>
  )
}

const styles = StyleSheet.create({
  column: { ...formColumn, paddingHorizontal: spacing.lg },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  progressBar: { flex: 1 },
})
