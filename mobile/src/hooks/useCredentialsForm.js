// The state of a form that submits to the authentication service.
import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { useServices } from '../context/ServicesContext.js'
import { getErrorMessage, isUnexpectedError } from '../utils/errorMessages.js'

/** `submit` validates against `schema`, then calls `onSubmit(values, { setError })`. Its error is `errorMessage`. */
export function useCredentialsForm({ schema, defaultValues, onSubmit }) {
  const { reportError } = useServices()
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: valibotResolver(schema),
    defaultValues,
  })

  async function submitValues(values) {
    Keyboard.dismiss()
    try {
      await onSubmit(values, { setError })
    } catch (error) {
      if (isUnexpectedError(error)) reportError(error)
      setError('root', { message: getErrorMessage(error) })
    }
  }

  return {
    control,
    setFocus,
    submit: handleSubmit(submitValues),
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  }
}
