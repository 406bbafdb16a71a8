// The quick item's tags: those that the event already uses, and a field for a new one.
import { useState } from 'react'
import { useController } from 'react-hook-form'
import Chip from '../../components/Chip.jsx'
import FormTextField from '../../components/FormTextField.jsx'
import IconButton from '../../components/IconButton.jsx'
import TagSelect from '../../components/TagSelect.jsx'

export default function TagsField({ control, eventId, onAddNewTag, onFocusChange }) {
  const tags = useController({ control, name: 'tags' })
  const [isFieldShown, setIsFieldShown] = useState(false)

  return (
    <>
      <TagSelect
        title="Tags"
        eventId={eventId}
        selectedTags={tags.field.value}
        error={tags.fieldState.error}
        onChange={tags.field.onChange}
      >
        {!isFieldShown && <Chip label="New tag" icon="plus" onPress={() => setIsFieldShown(true)} />}
      </TagSelect>
      {isFieldShown && (
        <FormTextField
          autoFocus
          control={control}
          name="newTag"
          label="New tag"
          autoCapitalize="none"
          returnKeyType="done"
          trailing={<IconButton variant="plain" icon="plus" label="Add tag" onPress={onAddNewTag} />}
          onFocus={() => onFocusChange(true)}
          onEndEditing={() => onFocusChange(false)}
          onSubmitEditing={onAddNewTag}
        />
      )}
    </>
  )
}
