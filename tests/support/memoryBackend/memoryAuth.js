// The `auth` service in memory. The signed-in user outlives a client, as Firebase's stored user outlives the process.
import { AppError } from '@rigday/domain'
import { createListenerSet } from '../../../dev/fakes/createListenerSet.js'

/** `server` is `{ timeMs, assertReachable() }`. */
export function createMemoryAuth(server) {
  const accounts = []
  const userListeners = createListenerSet()
  const tokenListeners = createListenerSet()
  let currentAccount = null
  let needsRecentLogin = false

  function setCurrentAccount(account) {
    currentAccount = account
    userListeners.emit(account?.id ?? null)
  }

  function findAccount(email, password) {
    server.assertReachable()
    const account = accounts.find((candidate) => candidate.email === email && candidate.password === password)
    if (!account) throw new AppError('invalid_credentials', `No account matches ${email} and the password`)
    return account
  }

  const service = {
    async signIn(email, password) {
      setCurrentAccount(findAccount(email, password))
      return currentAccount.id
    },
    signOut: async () => setCurrentAccount(null),
    async changePassword({ newPassword, currentPassword }) {
      server.assertReachable()
      if (newPassword === currentAccount.password) throw new AppError('password_unchanged', 'newPassword is in use')
      if (currentPassword) findAccount(currentAccount.email, currentPassword)
      else if (needsRecentLogin) throw new AppError('recent_login_required', 'currentPassword is required')
      currentAccount.password = newPassword
    },
    getTokenIssuedAtMs: async () => server.timeMs,
    refreshToken: async () => tokenListeners.emit(),
    onTokenChange: tokenListeners.subscribe,
    onUserChange(listener) {
      Promise.resolve().then(() => setCurrentAccount(currentAccount))
      return userListeners.subscribe(listener)
    },
  }

  const controls = {
    addAccount({ id, email, password }) {
      accounts.push({ id, email, password })
    },
    expireSession: () => setCurrentAccount(null),
    getSignedInUserId: () => currentAccount?.id ?? null,
    /** Makes `changePassword` require `currentPassword`. */
    requireRecentLogin() {
      needsRecentLogin = true
    },
    /** Moves the server's clock, which starts at 0, to `timeMs` and issues a new token. */
    rotateToken(timeMs) {
      server.timeMs = timeMs
      tokenListeners.emit()
    },
  }

  return { service, controls }
}
