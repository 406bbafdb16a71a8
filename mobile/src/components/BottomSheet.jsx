// A sheet over the current screen, open for as long as it is mounted.
import { useEffect } from 'react'
import { Animated, Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formColumn, maxFontScales, radii, sizes, spacing } from '../constants/theme.js'
import { useBottomPadding } from '../hooks/useBottomPadding.js'
import { useSheetMotion } from '../hooks/useSheetMotion.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'

/**
 * `children` scroll between the title and `footer`. With `hasOwnList` the sheet takes its full height and leaves the
 * scrolling to its children. iOS presents one modal per parent, so render a second sheet among this one's children.
 */
export default function BottomSheet({ title, headerAction, footer, hasOwnList = false, onClose, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const paddingBottom = useBottomPadding()
  const isScreenFocused = useIsFocused()
  const { progress, translateY, panHandlers, dismiss } = useSheetMotion(onClose)

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    if (Keyboard.isVisible()) Keyboard.dismiss()
  }, [])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isScreenFocused}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Close sheet"
          onPress={dismiss}
          style={styles.scrimButton}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top + sizes.touchTarget }]}>
        <Animated.View
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, hasOwnList && styles.fill, { paddingBottom, transform: [{ translateY }] }]}
        >
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText
                variant="title"
                accessibilityRole="header"
                numberOfLines={2}
                maxFontSizeMultiplier={maxFontScales.fixedBar}
                style={styles.fill}
              >
                {title}
              </AppText>
              {headerAction}
            </View>
          </View>
          {hasOwnList ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { backgroundColor: palette.scrim },
    scrimButton: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      ...formColumn,
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.background,
      boxShadow: `0 0 0 1px ${palette.border}`,
    },
    handle: {
      width: 40,
      height: 5,
      alignSelf: 'center',
      marginVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: palette.textMuted,
      opacity: 0.4,
    },
    header: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  })
