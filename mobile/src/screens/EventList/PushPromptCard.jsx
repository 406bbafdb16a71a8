// Explains what notifications are for before the system asks for permission.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import Button from '../../components/Button.jsx'
import Card from '../../components/Card.jsx'
import IconTile from '../../components/IconTile.jsx'
import { spacing } from '../../constants/theme.js'

export default function PushPromptCard({ onAccept, onDismiss }) {
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconTile icon="bell" tone="accent" />
        <View style={styles.fill}>
          <AppText variant="cardTitle">Know when you’re needed</AppText>
          <AppText variant="caption" color="textMuted">
            Get a notification when you are assigned or mentioned, or an item needs attention.
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button isCompact variant="secondary" label="Not now" onPress={onDismiss} style={styles.fill} />
        <Button
          isCompact
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          onPress={onAccept}
          style={styles.fill}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  explanation: { flexDirection: 'row', gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
})
