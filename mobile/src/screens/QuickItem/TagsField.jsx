// The quick item's tags: those that the event already uses, and a field for a new one.
import { useState } from 'react'
import { useController } from 'react-hook-form'
import Chip from '../../components/Chip.jsx'
import IconButton from '../../components/IconButton.jsx'
import TagSelect from '../../components/TagSelect.jsx'
import TextField from '../../components/TextField.jsx'

export default function TagsField({ control, eventId, onAddNewTag }) {
  const tags = useController({ control, name: 'tags' })
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'newTag' })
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
        <TextField
          ref={ref}
          autoFocus
          label="New tag"
          value={value}
          error={error?.message}
          autoCapitalize="none"
          returnKeyType="done"
          trailing={<IconButton variant="plain" icon="plus" label="Add tag" onPress={onAddNewTag} />}
          onChangeText={onChange}
          onSubmitEditing={onAddNewTag}
        />
      )}
    </>
  )
}
