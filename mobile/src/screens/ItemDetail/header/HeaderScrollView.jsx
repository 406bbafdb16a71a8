// Limits the header's height, so that no content squeezes out the tabs. A line marks its edge when it scrolls.
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { formColumn, spacing } from '../../../constants/theme.js'
import { useStyles } from '../../../hooks/useStyles.js'

export default function HeaderScrollView({ children }) {
  const styles = useStyles(createStyles)
  const [frameHeight, setFrameHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = Math.round(contentHeight - frameHeight) > 0

  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.frame, isOverflowing && styles.overflowingFrame]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: { flexGrow: 0, maxHeight: '50%' },
    overflowingFrame: { borderBottomWidth: 1, borderBottomColor: palette.controlBorder },
    content: { ...formColumn, gap: spacing.sm, paddingHorizontal: spacing.lg },
  })
