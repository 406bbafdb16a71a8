// One item on the board. It renders again only when its own item changes, or the minute does.
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import Card from '../../../components/Card.jsx'
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'
import { spacing } from '../../../constants/theme.js'
import { useTheme } from '../../../context/ThemeContext.js'
import { selectLocationsById, selectMembersById } from '../../../store/storedSelectors.js'
import { useBoard } from '../BoardContext.js'
import CardFooter from './CardFooter.jsx'
import CardSummary from './CardSummary.jsx'
import ChangeHighlight from './ChangeHighlight.jsx'
import { getCardDetails, getCardSentence } from './describeCard.js'
import UploadProgress from './UploadProgress.jsx'

function BoardCard({ item }) {
  const { palette } = useTheme()
  const navigation = useNavigation()
  const { eventId, grouping, timeZone, nowMs } = useBoard()
  const locationName = useSelector((state) => selectLocationsById(state, eventId)[item.locationId]?.name)
  const membersById = useSelector((state) => selectMembersById(state, eventId))

  const assignees = item.assigneeIds.map((userId) => membersById[userId]).filter(Boolean)
  const details = getCardDetails(item, { locationName, grouping, timeZone, nowMs })
  const stripeColor = palette.tones[STATUS_APPEARANCE[item.status].tone].text

  return (
    <Card
      testID="board-card"
      hasPadding={false}
      accessibilityLabel={getCardSentence(item, { details, assignees, nowMs })}
      onPress={() => navigation.navigate('ItemDetail', { eventId, itemId: item.id })}
      style={styles.card}
    >
      <ChangeHighlight itemId={item.id} updatedAt={item.updatedAt} />
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <CardSummary item={item} details={details} />
      {item.status === 'blocked' && item.blockedReason ? (
        <AppText variant="caption" tone="error" numberOfLines={3} style={styles.blockedReason}>
          {item.blockedReason}
        </AppText>
      ) : null}
      <CardFooter item={item} assignees={assignees} />
      {item.syncState && <UploadProgress actionId={item.pendingCompletion?.actionId ?? item.actionId} />}
    </Card>
  )
}

export default memo(BoardCard)

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingTop: 11,
    paddingBottom: 9,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  blockedReason: { marginTop: spacing.xs },
})
