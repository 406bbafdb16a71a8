// The top bar of a screen: back button, title, subtitle and actions.
import { StyleSheet, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { formColumn, maxFontScales, spacing } from '../constants/theme.js'
import AppText from './AppText.jsx'
import IconButton from './IconButton.jsx'

/** `subtitle` is text or nested AppText. `children` are the actions. `isModal` shows Close in place of Back. */
export default function ScreenHeader({
  title,
  subtitle,
  subtitleLineCount = 1,
  isModal = false,
  isFullWidth = false,
  children,
}) {
  const navigation = useNavigation()

  return (
    <View style={[styles.header, !isFullWidth && formColumn]}>
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText
            variant="heading"
            accessibilityRole="header"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixedBar}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={subtitleLineCount}
            maxFontSizeMultiplier={maxFontScales.fixedBar}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
})
