// The full header's content. Long text is shortened here and shown in full by ItemDetailsSheet.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import { spacing } from '../../../constants/theme.js'
import { useItemContext } from '../ItemContext.js'
import ItemDetailsSheet from '../sheets/ItemDetailsSheet.jsx'
import AssigneeRow from './AssigneeRow.jsx'
import BlockedReason from './BlockedReason.jsx'
import CompletionCard from './CompletionCard.jsx'
import ItemLabels from './ItemLabels.jsx'
import LocationAndTime from './LocationAndTime.jsx'
import TextPreview from './TextPreview.jsx'

const MAX_LARGE_TITLE_LENGTH = 56

export default function ItemSummary() {
  const { item, openSheet } = useItemContext()
  const openDetails = () => openSheet(ItemDetailsSheet)

  return (
    <View>
      <View style={styles.facts}>
        <ItemLabels onMorePress={openDetails} />
        <AppText variant={item.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} accessibilityRole="header">
          {item.title}
        </AppText>
        {item.status === 'blocked' && item.blockedReason ? (
          <BlockedReason text={item.blockedReason} onMorePress={openDetails} />
        ) : null}
        {item.description ? <TextPreview text={item.description} color="textMuted" onMorePress={openDetails} /> : null}
        <LocationAndTime />
      </View>
      <AssigneeRow onPress={openDetails} />
      {item.status === 'done' && !item.pendingCompletion && <CompletionCard onMorePress={openDetails} />}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, marginBottom: spacing.xs },
})
