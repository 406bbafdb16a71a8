// A TextField bound to one field of a react-hook-form form.
import { useController } from 'react-hook-form'
import TextField from './TextField.jsx'

export default function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  )
}
