// The header of a group of cards, which collapses and expands it.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import Icon from '../../components/Icon.jsx'
import PressableScale from '../../components/PressableScale.jsx'
import { maxFontScales, sizes, spacing } from '../../constants/theme.js'
import { useBoard } from './BoardContext.js'
import { describeGroup } from './describeGroup.js'

export default function GroupHeader({ group, isCollapsed, onPress }) {
  const { title, caption, spokenCaption = caption, icon, tone } = describeGroup(group, useBoard())

  return (
    <PressableScale
      accessibilityLabel={`${title}, ${spokenCaption}`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.header}
    >
      {icon && <Icon name={icon} size={17} color="textMuted" tone={tone} />}
      <View style={styles.text}>
        <AppText variant="button" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.fixedBar} style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={maxFontScales.fixedBar}
          style={styles.caption}
        >
          {caption}
        </AppText>
      </View>
      <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} color="textMuted" />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexShrink: 1 },
  caption: { flexShrink: 0 },
})
