// Retries a failed emulator test and logs each failure. The Firestore emulator occasionally fails a write, or drops a
// change, that races with a listener opening or closing: https://github.com/firebase/firebase-tools/issues/8654
import { jest } from '@jest/globals'

jest.retryTimes(2, { logErrorsBeforeRetry: true })
