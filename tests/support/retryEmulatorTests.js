// Runs a failed emulator test once more, and logs its first error. The Firestore emulator occasionally fails a write or
// drops a change that races with a new listener: https://github.com/firebase/firebase-tools/issues/8654
import { jest } from '@jest/globals'

jest.retryTimes(1, { logErrorsBeforeRetry: true })
