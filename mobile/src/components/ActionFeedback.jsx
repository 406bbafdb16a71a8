// Reports confirmed completions and failed actions on whichever screen is open.
import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useSession } from '../context/ServicesContext.js'
import { useSnackbar } from '../context/SnackbarContext.js'
import CompletionCheck from './CompletionCheck.jsx'

export default function ActionFeedback({ navigationRef }) {
  const { queue } = useSession()
  const { showSnackbar } = useSnackbar()
  const [isCheckVisible, setIsCheckVisible] = useState(false)
  const hideCheck = useCallback(() => setIsCheckVisible(false), [])

  function reportFailure(action) {
    const message = action.itemTitle ? `Not sent: your change to “${action.itemTitle}”` : 'A change was not sent'
    if (navigationRef.getCurrentRoute().name === 'UnsentChanges') {
      // That screen shows the failure itself, and a snackbar would cover its buttons.
      AccessibilityInfo.announceForAccessibility(message)
    } else {
      showSnackbar({ message, actionLabel: 'Review', onAction: () => navigationRef.navigate('UnsentChanges') })
    }
  }

  const reportResult = useEffectEvent(({ action, error }) => {
    if (error) {
      reportFailure(action)
    } else if (action.kind === 'completeItem') {
      setIsCheckVisible(true)
      showSnackbar({ message: `“${action.itemTitle}” is done` })
    }
  })

  useEffect(() => queue.onActionSettled((result) => reportResult(result)), [queue])

  return isCheckVisible && <CompletionCheck onFinish={hideCheck} />
}
