// The `auth` service, on Firebase Authentication.
import { AppError } from '@rigday/domain'
import {
  EmailAuthProvider,
  onAuthStateChanged,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth'
import { createErrorMapper, runRequest } from './runRequest.js'

const toAppError = createErrorMapper({
  'auth/invalid-credential': 'invalid_credentials',
  'auth/missing-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/invalid-user-token': 'session_expired',
  'auth/user-token-expired': 'session_expired',
  'auth/requires-recent-login': 'recent_login_required',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/weak-password': 'weak_password',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
})

function reauthenticate(user, password) {
  return reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password))
}

/** The app keeps no password, so only the server can compare them. */
async function isCurrentPassword(user, password) {
  try {
    await reauthenticate(user, password)
    return true
  } catch (error) {
    if (toAppError(error).reason === 'invalid_credentials') return false
    throw error
  }
}

export function createAuthClient(auth) {
  function runAsUser(sendRequest) {
    return runRequest(async () => {
      await auth.authStateReady()
      if (!auth.currentUser) throw new AppError('session_expired', 'Firebase Authentication has no current user')
      return sendRequest(auth.currentUser)
    }, toAppError)
  }

  return {
    /** Returns the user id. */
    async signIn(email, password) {
      const { user } = await runRequest(() => signInWithEmailAndPassword(auth, email, password), toAppError)
      return user.uid
    },

    signOut: () => runRequest(() => signOut(auth), toAppError),

    changePassword({ newPassword, currentPassword }) {
      return runAsUser(async (user) => {
        if (await isCurrentPassword(user, newPassword)) {
          throw new AppError('password_unchanged', 'newPassword equals the current password')
        }
        if (currentPassword) await reauthenticate(user, currentPassword)
        await updatePassword(user, newPassword)
      })
    },

    /** Returns the server's time when it issued the current ID token, which is at most an hour old. */
    async getTokenIssuedAtMs() {
      const { issuedAtTime } = await runAsUser((user) => user.getIdTokenResult())
      return Date.parse(issuedAtTime)
    },

    async refreshToken() {
      await runAsUser((user) => user.getIdToken(true))
    },

    /** Calls `listener` with the user id or null, once the SDK has restored its user and on every change. */
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    onTokenChange(listener) {
      // The SDK's first call reports the current token, not a change.
      let isFirstCall = true
      return onIdTokenChanged(auth, (user) => {
        if (user && !isFirstCall) listener()
        isFirstCall = false
      })
    },
  }
}
