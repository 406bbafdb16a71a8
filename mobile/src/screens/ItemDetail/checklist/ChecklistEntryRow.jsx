// One checklist entry. The whole row ticks it.
import { StyleSheet, View } from 'react-native'
import { canApplyAction } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import Checkbox from '../../../components/Checkbox.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import { spacing } from '../../../constants/theme.js'
import { useItemContext } from '../ItemContext.js'
import RecordCaption from '../list/RecordCaption.jsx'
import RecordControls from '../list/RecordControls.jsx'
import ChecklistEntrySheet from './ChecklistEntrySheet.jsx'

export default function ChecklistEntryRow({ entry }) {
  const { member, enqueueAction, openSheet } = useItemContext()
  const toggleEntry = () => enqueueAction('setChecklistEntryDone', { entryId: entry.id, done: !entry.done })

  return (
    <>
      <PressableScale accessibilityRole="checkbox" aria-checked={entry.done} onPress={toggleEntry} style={styles.entry}>
        <Checkbox isChecked={entry.done} />
        <View style={styles.text}>
          <AppText color={entry.done ? 'textMuted' : 'text'}>{entry.text}</AppText>
          <RecordCaption syncState={entry.syncState}>{entry.done && entry.doneByName}</RecordCaption>
        </View>
      </PressableScale>
      <RecordControls
        record={entry}
        name={entry.text}
        hasOptions={canApplyAction('renameChecklistEntry', member)}
        onOptionsPress={() => openSheet(ChecklistEntrySheet, { entry })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  // The minimum height has room for the caption, so that a tick does not move the rows below.
  entry: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
})
