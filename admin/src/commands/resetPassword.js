// The reset-password command.
import { createTemporaryPassword } from '../imports/createTemporaryPassword.js'
import { setTemporaryPassword } from '../records/accounts.js'
import { requireAccount } from '../records/queries.js'

export async function runResetPassword(email, { terminal }) {
  const { userId } = await requireAccount(email)
  const password = createTemporaryPassword()
  await setTemporaryPassword(userId, password)
  terminal.printLine(`Temporary password for ${email}: ${password}`)
}
