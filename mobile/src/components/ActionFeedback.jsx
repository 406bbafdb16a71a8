// Reports confirmed completions and failed actions on whichever screen is open.
import { useCallback, useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useSession } from '../context/ServicesContext.js'
import { useSnackbar } from '../context/SnackbarContext.js'
import CompletionCheck from './CompletionCheck.jsx'

export default function ActionFeedback() {
  const navigation = useNavigation()
  const { queue } = useSession()
  const { showSnackbar } = useSnackbar()
  const [isCheckVisible, setIsCheckVisible] = useState(false)
  const hideCheck = useCallback(() => setIsCheckVisible(false), [])

  useEffect(
    () =>
      queue.onActionSettled(({ action, error }) => {
        if (error) {
          showSnackbar({
            message: action.itemTitle ? `Not sent: your change to “${action.itemTitle}”` : 'A change was not sent',
            actionLabel: 'Review',
            onAction: () => navigation.navigate('UnsentChanges'),
          })
        } else if (action.kind === 'completeItem') {
          setIsCheckVisible(true)
          showSnackbar({ message: `“${action.itemTitle}” is done` })
        }
      }),
    [navigation, queue, showSnackbar],
  )

  return isCheckVisible && <CompletionCheck onFinish={hideCheck} />
}
