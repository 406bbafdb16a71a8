// The state, validation and saving of the Quick Item form.
import { valibotResolver } from '@hookform/resolvers/valibot'
import { quickItemSchema, tagSchema } from '@rigday/domain'
import { useForm } from 'react-hook-form'
import { safeParse } from 'valibot'
import { useEnqueueAction } from '../../hooks/useEnqueueAction.js'
import { getErrorMessage } from '../../utils/errorMessages.js'

// `newTag` is the text of a tag that is not yet in `tags`. The schema leaves it out of the payload.
const DEFAULT_VALUES = {
  title: '',
  locationId: null,
  startsAt: null,
  endsAt: null,
  assigneeIds: [],
  tags: [],
  newTag: '',
}

/** Returns the react-hook-form `form`, `addNewTag` and `saveItem`. A failure to store the item is the `root` error. */
export function useQuickItemForm(eventId, itemId) {
  const enqueueAction = useEnqueueAction(eventId, itemId)
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: valibotResolver(quickItemSchema),
    mode: 'onChange',
    // Otherwise an invalid title makes the resolver skip the comparison of the start and the end.
    criteriaMode: 'all',
  })

  /** Moves `newTag` into `tags`. Returns false if it is invalid and therefore stays in its field. */
  function addNewTag() {
    const { newTag, tags } = form.getValues()
    if (newTag.trim() === '') return true

    const result = safeParse(tagSchema, newTag)
    if (!result.success) {
      form.setError('newTag', { message: result.issues[0].message }, { shouldFocus: true })
      return false
    }
    form.setValue('tags', [...new Set([...tags, result.output])], { shouldDirty: true, shouldValidate: true })
    form.resetField('newTag')
    return true
  }

  function enqueueItem(payload) {
    const onError = (error) => form.setError('root', { message: getErrorMessage(error) })
    return enqueueAction('createQuickItem', payload, { onError })
  }

  async function saveItem() {
    if (addNewTag()) await form.handleSubmit(enqueueItem)()
  }

  return { form, addNewTag, saveItem }
}
