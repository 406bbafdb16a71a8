// The members to choose from for a mention, above the composer.
import { ScrollView, StyleSheet, View } from 'react-native'
import { canReadItem } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import Avatar from '../../../components/Avatar.jsx'
import Card from '../../../components/Card.jsx'
import Divider from '../../../components/Divider.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import { ROLE_LABELS } from '../../../constants/roles.js'
import { formColumn, sizes, spacing } from '../../../constants/theme.js'
import { useAnnouncement } from '../../../hooks/useAnnouncement.js'
import { useStyles } from '../../../hooks/useStyles.js'
import { formatCount } from '../../../utils/text.js'
import { useItemContext } from '../ItemContext.js'

const MAX_ROW_COUNT = 20
// The half row shows that the list scrolls.
const VISIBLE_ROW_COUNT = 3.5

/** `isNameShared` says that `members` all have the name that the user typed, so that the user has to choose. */
export default function MentionSuggestions({ isNameShared = false, members, onSelect }) {
  const styles = useStyles(createStyles)
  const { item } = useItemContext()
  const hiddenCount = members.length - MAX_ROW_COUNT
  const question = isNameShared ? `Which ${members[0].displayName} do you mean?` : null
  useAnnouncement(question ?? `${formatCount(members.length, 'person', 'people')} to mention`)

  function renderMember(member, index) {
    const isAvailable = canReadItem(member, item)
    const roleText = isAvailable ? ROLE_LABELS[member.role] : `${ROLE_LABELS[member.role]}, not on this item`
    return (
      <View key={member.userId}>
        {index > 0 && <Divider />}
        <PressableScale
          accessibilityLabel={`Mention ${member.displayName}, ${roleText}`}
          disabled={!isAvailable}
          onPress={() => onSelect(member)}
          style={styles.row}
        >
          <Avatar member={member} size={32} />
          <View style={styles.texts}>
            <AppText
              variant={isAvailable ? 'bodyStrong' : 'body'}
              color={isAvailable ? 'text' : 'textMuted'}
              style={styles.name}
            >
              {member.displayName}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {roleText}
            </AppText>
          </View>
        </PressableScale>
      </View>
    )
  }

  return (
    <View style={styles.frame}>
      <Card hasPadding={false} style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="always">
          {question && (
            <AppText variant="captionStrong" tone="warning" style={styles.question}>
              {question}
            </AppText>
          )}
          {members.slice(0, MAX_ROW_COUNT).map(renderMember)}
          {hiddenCount > 0 && (
            <AppText
              variant="caption"
              color="textMuted"
              style={styles.remainder}
            >{`${hiddenCount} more. Keep typing to narrow the list.`}</AppText>
          )}
        </ScrollView>
      </Card>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: { ...formColumn, flexShrink: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    card: { flexShrink: 1, maxHeight: VISIBLE_ROW_COUNT * sizes.primaryButton, boxShadow: palette.floatingShadow },
    question: { paddingHorizontal: spacing.lg, paddingVertical: 10, backgroundColor: palette.tones.warning.tint },
    row: {
      minHeight: sizes.primaryButton,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    name: { flexShrink: 1 },
    remainder: { padding: spacing.md, textAlign: 'center' },
  })
