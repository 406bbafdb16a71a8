// The Quick Item form. Saving returns to the Board, and leaving with unsaved input asks first.
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '../../components/Banner.jsx'
import BottomBar from '../../components/BottomBar.jsx'
import Button from '../../components/Button.jsx'
import { spacing } from '../../constants/theme.js'
import { useServices } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import QuickItemFields from './QuickItemFields.jsx'
import { useQuickItemForm } from './useQuickItemForm.js'

const DISCARD_QUESTION = {
  title: 'Discard this item?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
}

export default function QuickItemForm({ event }) {
  const navigation = useNavigation()
  const { createId, dialogs } = useServices()
  const { showSnackbar } = useSnackbar()
  const eventId = event.id
  const [itemId] = useState(createId)
  const { form, addNewTag, saveItem } = useQuickItemForm(eventId, itemId)
  const { isRunning: isSaving, runTask } = useExclusiveTask()
  const { errors, isDirty, isSubmitSuccessful: isSaved } = form.formState

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    if (await dialogs.confirm(DISCARD_QUESTION)) navigation.dispatch(data.action)
  })

  // goBack must follow the render that disables usePreventRemove. The Board's filters may hide the item, hence Open.
  useEffect(() => {
    if (!isSaved) return
    navigation.goBack()
    showSnackbar({
      message: 'Item added to To do',
      actionLabel: 'Open',
      onAction: () => navigation.navigate('ItemDetail', { eventId, itemId }),
    })
  }, [isSaved, navigation, showSnackbar, eventId, itemId])

  return (
    <>
      <QuickItemFields control={form.control} event={event} onAddNewTag={addNewTag} />
      <BottomBar>
        <View style={styles.actions}>
          {errors.root && <Banner isAlert tone="error" message={errors.root.message} />}
          <Button label="Save item" isLoading={isSaving || isSaved} onPress={() => runTask(saveItem)} />
        </View>
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: spacing.sm },
})
