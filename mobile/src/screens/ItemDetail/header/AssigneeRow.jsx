// The item's assignees, and Reassign for those who may change them.
import { StyleSheet, View } from 'react-native'
import { canApplyAction } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import AvatarGroup from '../../../components/AvatarGroup.jsx'
import Icon from '../../../components/Icon.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { sizes, spacing } from '../../../constants/theme.js'
import { useItemContext } from '../ItemContext.js'
import ReassignSheet from '../sheets/ReassignSheet.jsx'
import { useItemFacts } from '../useItemFacts.js'

export default function AssigneeRow({ onPress }) {
  const { item, member, openSheet } = useItemContext()
  const { assignees } = useItemFacts()
  const names = assignees.map((assignee) => assignee.displayName).join(', ')

  return (
    <View style={styles.row}>
      {assignees.length > 0 ? (
        <PressableScale accessibilityLabel={`Assigned to ${names}`} onPress={onPress} style={styles.assignees}>
          <AvatarGroup members={assignees} />
          <AppText variant="captionStrong" numberOfLines={2} style={styles.names}>
            {names}
          </AppText>
        </PressableScale>
      ) : (
        <View style={styles.assignees}>
          <Icon name="user" size={15} color="textMuted" />
          <AppText variant="captionStrong" color="textMuted" style={styles.names}>
            Nobody assigned
          </AppText>
        </View>
      )}
      {canApplyAction('assignItem', member) && item.status !== 'done' && (
        <TextLink
          variant="captionStrong"
          label="Reassign"
          onPress={() => openSheet(ReassignSheet, { baseItem: item })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  assignees: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  names: { flex: 1 },
})
