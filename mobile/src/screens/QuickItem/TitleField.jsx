// The quick item's title.
import { useController } from 'react-hook-form'
import TextField from '../../components/TextField.jsx'

export default function TitleField({ control }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'title' })

  return (
    <TextField
      ref={ref}
      autoFocus
      label="Title"
      placeholder="What needs doing?"
      value={value}
      error={error?.message}
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}
