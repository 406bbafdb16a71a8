// Signals a process that may have exited already.

/** A negative `pid` addresses the process group with that id. */
export function sendSignal(pid, signal) {
  try {
    process.kill(pid, signal)
  } catch (error) {
    if (error.code !== 'ESRCH') throw error
  }
}
