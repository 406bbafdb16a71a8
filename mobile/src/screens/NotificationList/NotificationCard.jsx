// One notification. An unread one has a dot, an accent border and a bold title.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import Card from '../../components/Card.jsx'
import IconTile from '../../components/IconTile.jsx'
import { radii, spacing, typography } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'

const TILES_BY_TYPE = {
  assigned_event: { icon: 'calendar', tone: 'accent' },
  assigned_item: { icon: 'user-plus', tone: 'accent' },
  mention: { icon: 'at-sign', tone: 'info' },
  attention: { icon: 'flag', tone: 'warning' },
}
const BLOCKED_TILE = { icon: 'slash', tone: 'error' }
const UNKNOWN_TYPE_TILE = { icon: 'bell', tone: 'todo' }

export default function NotificationCard({ notification, time, onPress }) {
  const styles = useStyles(createStyles)
  const { type, attentionReason, title, text, context, read: isRead } = notification
  const tile = attentionReason === 'blocked' ? BLOCKED_TILE : (TILES_BY_TYPE[type] ?? UNKNOWN_TYPE_TILE)
  const nonBreakingTime = time.replaceAll(' ', '\u00a0')
  const label = [!isRead && 'Unread', title, text, context, time].filter(Boolean).join(', ')

  return (
    <Card accessibilityLabel={label} onPress={onPress} style={[styles.card, !isRead && styles.unreadCard]}>
      <IconTile {...tile} />
      <View style={styles.lines}>
        <AppText variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color={isRead ? 'textMuted' : 'text'} numberOfLines={3}>
          {text}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.context}>
          {context ? `${context} · ${nonBreakingTime}` : nonBreakingTime}
        </AppText>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14, paddingRight: spacing.xxl },
    unreadCard: { borderColor: palette.accent },
    lines: { flex: 1 },
    context: { marginTop: spacing.xs, fontSize: typography.label.fontSize },
    unreadDot: {
      position: 'absolute',
      top: 20,
      right: spacing.lg,
      width: 10,
      height: 10,
      borderRadius: radii.pill,
      backgroundColor: palette.accent,
    },
  })
