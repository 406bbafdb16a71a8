// The layout of every empty, error and no-access state.
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '../constants/theme.js'
import AppText from './AppText.jsx'
import IconTile from './IconTile.jsx'

const MAX_CONTENT_WIDTH = 380

/** Fills its parent. `children` are the actions. `isCompact` suits a tab or a part of a screen. */
export default function EmptyView({ icon, tone = 'accent', title, message, isCompact = false, children }) {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.frame}>
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 88} />
        <AppText
          variant={isCompact ? 'cardTitle' : 'heading'}
          accessibilityRole="header"
          style={[styles.title, !isCompact && styles.spacedTitle]}
        >
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignItems: 'center', gap: spacing.sm },
  title: { maxWidth: 280, textAlign: 'center' },
  message: { maxWidth: '100%', textAlign: 'center' },
  spacedTitle: { marginTop: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
})
