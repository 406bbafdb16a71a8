// A card's state labels, tags and assignees.
import { StyleSheet, View } from 'react-native'
import AvatarGroup from '../../../components/AvatarGroup.jsx'
import Label from '../../../components/Label.jsx'
import LateLabel from '../../../components/LateLabel.jsx'
import StatusLabel from '../../../components/StatusLabel.jsx'
import { spacing } from '../../../constants/theme.js'
import { useBoard } from '../BoardContext.js'
import { getSyncLabel } from './describeCard.js'

const MAX_TAG_COUNT = 3

export default function CardFooter({ item, assignees }) {
  const { grouping, hasNarrowCards, nowMs } = useBoard()
  const syncLabel = getSyncLabel(item)
  const omittedTagCount = item.tags.length - MAX_TAG_COUNT

  const labels = (
    <>
      {(grouping !== 'status' || item.status === 'done') && <StatusLabel status={item.status} />}
      {syncLabel && <Label {...syncLabel} />}
      <LateLabel item={item} nowMs={nowMs} />
      {item.needsAttention && <Label text="Needs attention" icon="flag" tone="warning" />}
      {item.tags.slice(0, MAX_TAG_COUNT).map((tag, index) => (
        // Index keys let a recycled card reuse its views.
        <Label key={index} text={tag} />
      ))}
      {omittedTagCount > 0 && <Label text={`+${omittedTagCount}`} icon="tag" />}
    </>
  )

  // A narrow card gives the labels its whole width, and the avatars follow the last one.
  return (
    <View style={[styles.row, styles.footer]}>
      {hasNarrowCards ? labels : <View style={[styles.row, styles.besideAvatars]}>{labels}</View>}
      {assignees.length > 0 && (
        <View style={styles.avatars}>
          <AvatarGroup members={assignees} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 6 },
  footer: { paddingVertical: spacing.xs },
  besideAvatars: { flex: 1 },
  avatars: { marginLeft: 'auto', marginVertical: -spacing.xs },
})
