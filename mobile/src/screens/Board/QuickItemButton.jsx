// The floating button that opens Quick Item.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import Button from '../../components/Button.jsx'
import { radii, spacing } from '../../constants/theme.js'
import { useBottomPadding } from '../../hooks/useBottomPadding.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
import { useStyles } from '../../hooks/useStyles.js'
import { useBoard } from './BoardContext.js'

export default function QuickItemButton() {
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { eventId } = useBoard()
  const bottom = useBottomPadding()
  const isKeyboardVisible = useKeyboardVisible()

  // Above the keyboard it would cover the search results.
  if (isKeyboardVisible) return null
  return (
    <Button
      label="Quick item"
      icon="plus"
      onPress={() => navigation.navigate('QuickItem', { eventId })}
      style={[styles.button, { bottom }]}
    />
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      paddingHorizontal: 20,
      borderRadius: radii.pill,
      boxShadow: palette.floatingShadow,
    },
  })
