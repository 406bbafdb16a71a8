// One row of a RowGroup, pressable when it has `onPress`.
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../constants/theme.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'
import PressableScale from './PressableScale.jsx'

/** `leading` and `trailing` are elements. A pressable row is one control, so they must hold no control of their own. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? PressableScale : View

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && <Icon name={icon} color="textMuted" tone={tone} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant={subtitle || tone ? 'bodyStrong' : 'body'}
          color={containerProps.disabled ? 'textMuted' : 'text'}
          tone={tone}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  text: { flex: 1 },
})
