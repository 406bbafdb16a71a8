// The item's status, warnings and first tags.
import { StyleSheet, View } from 'react-native'
import Label from '../../../components/Label.jsx'
import LateLabel from '../../../components/LateLabel.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import StatusLabel from '../../../components/StatusLabel.jsx'
import { spacing } from '../../../constants/theme.js'
import { useNow } from '../../../hooks/useNow.js'
import { useItemContext } from '../ItemContext.js'

const MAX_TAG_COUNT = 3

export default function ItemLabels({ isPending, onMorePress }) {
  const { item } = useItemContext()
  const nowMs = useNow()
  const hiddenTagCount = item.tags.length - MAX_TAG_COUNT

  return (
    <View style={styles.labels}>
      <StatusLabel status={item.status} />
      {item.needsAttention && <Label icon="flag" tone="warning" text="Needs attention" />}
      <LateLabel item={item} nowMs={nowMs} />
      {item.tags.slice(0, MAX_TAG_COUNT).map((tag) => (
        <Label key={tag} text={tag} />
      ))}
      {hiddenTagCount > 0 && (
        <PressableScale
          accessibilityLabel={`Show all ${item.tags.length} tags`}
          hitSlop={spacing.md}
          onPress={onMorePress}
        >
          <Label tone="accent" text={`+${hiddenTagCount}`} />
        </PressableScale>
      )}
      {isPending && !item.pendingCompletion && <Label icon="upload-cloud" tone="warning" text="Pending" />}
    </View>
  )
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
})
