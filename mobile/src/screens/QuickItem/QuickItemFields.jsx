// The scrolling fields of the Quick Item form.
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import FormTextField from '../../components/FormTextField.jsx'
import { formColumn, spacing } from '../../constants/theme.js'
import AssigneesField from './AssigneesField.jsx'
import LocationField from './LocationField.jsx'
import TagsField from './TagsField.jsx'
import TimeWindowField from './TimeWindowField.jsx'

export default function QuickItemFields({ control, event, onAddNewTag }) {
  const scrollViewRef = useRef(null)
  const [isTypingTag, setIsTypingTag] = useState(false)

  // The new tag is the last field, so the keyboard or its own error would push it out of view.
  function revealTagField() {
    if (isTypingTag) scrollViewRef.current.scrollToEnd({ animated: false })
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fields}
      onLayout={revealTagField}
      onContentSizeChange={revealTagField}
    >
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        returnKeyType="done"
      />
      <LocationField control={control} eventId={event.id} />
      <TimeWindowField control={control} event={event} />
      <AssigneesField control={control} eventId={event.id} />
      <TagsField control={control} eventId={event.id} onAddNewTag={onAddNewTag} onFocusChange={setIsTypingTag} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fields: { ...formColumn, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
})
