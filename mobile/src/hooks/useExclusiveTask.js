// Runs the asynchronous work behind a button once, however often the button is tapped meanwhile.
import { useRef, useState } from 'react'
import { useSnackbar } from '../context/SnackbarContext.js'

/** Returns `{ isRunning, runTask(task) }`. `runTask` does nothing while a task runs. Errors go to the snackbar. */
export function useExclusiveTask() {
  const { showError } = useSnackbar()
  const [isRunning, setIsRunning] = useState(false)
  // A second tap can arrive before the render that follows the first.
  const isRunningRef = useRef(false)

  async function runTask(task) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await task()
    } catch (error) {
      showError(error)
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return { isRunning, runTask }
}
