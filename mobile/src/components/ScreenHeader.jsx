// The top bar of a screen: back button, title, subtitle and actions.
import { Pressable, StyleSheet, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { formColumn, maxFontScales, sizes, spacing } from '../constants/theme.js'
import AppText from './AppText.jsx'
import IconButton from './IconButton.jsx'

/** `subtitle` is text or nested AppText. `children` are the actions. `isModal` shows Close in place of Back. */
export default function ScreenHeader({
  title,
  subtitle,
  subtitleLineCount = 1,
  isModal = false,
  isFullWidth = false,
  onTitlePress,
  children,
}) {
  const navigation = useNavigation()
  const TitleContainer = onTitlePress ? Pressable : View

  return (
    <View style={[styles.header, !isFullWidth && formColumn]}>
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <TitleContainer accessible={false} onPress={onTitlePress} style={styles.titles}>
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
      </TitleContainer>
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
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
})
