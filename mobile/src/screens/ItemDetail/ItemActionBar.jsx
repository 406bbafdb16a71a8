// The buttons at the bottom of Item Detail. They give way to the keyboard.
import { StyleSheet } from 'react-native'
import { canApplyAction } from '@rigday/domain'
import AppText from '../../components/AppText.jsx'
import BottomBar from '../../components/BottomBar.jsx'
import Button from '../../components/Button.jsx'
import { maxFontScales } from '../../constants/theme.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
import { useItemContext } from './ItemContext.js'
import ChangeStatusSheet from './sheets/ChangeStatusSheet.jsx'
import { useItemCommands } from './useItemCommands.js'

export default function ItemActionBar() {
  const { item, member, openSheet } = useItemContext()
  const { openCompleteItem, reopenItem } = useItemCommands(item)
  const isKeyboardVisible = useKeyboardVisible()
  const isCompletionUnsent = Boolean(item.pendingCompletion)

  if (isKeyboardVisible) return null

  if (item.status === 'done') {
    return (
      <BottomBar>
        {canApplyAction('reopenItem', member) ? (
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label="Reopen item"
            onPress={reopenItem}
            style={styles.button}
          />
        ) : (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={maxFontScales.fixedBar}
            style={styles.note}
          >
            This item is done. Only a producer can reopen it.
          </AppText>
        )}
      </BottomBar>
    )
  }

  return (
    <BottomBar>
      <Button
        variant="secondary"
        label="Change status"
        disabled={isCompletionUnsent}
        onPress={() => openSheet(ChangeStatusSheet, { baseItem: item })}
        style={styles.button}
      />
      <Button
        icon="camera"
        label="Mark complete"
        disabled={isCompletionUnsent}
        onPress={openCompleteItem}
        style={styles.button}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  note: { flex: 1, textAlign: 'center' },
})
