// The import-members command.
import { writeFile } from 'node:fs/promises'
import { stringify } from 'csv-stringify/sync'
import { printImportSummary } from '../cli/printImportSummary.js'
import { applyMemberImport, planMemberImport } from '../imports/memberImport.js'
import { readMemberSheet } from '../imports/readMemberSheet.js'
import { readRecords } from '../records/documents.js'
import { findAccounts, requireEvent } from '../records/queries.js'

const OWNER_ONLY_MODE = 0o600

function describeChange({ email, displayName, role, account, membership, isRenamed }) {
  const notes = [
    membership && membership.role !== role ? `${membership.role} → ${role}` : role,
    account && !membership && 'existing account, password unchanged',
    isRenamed && `was named ${account.profile.displayName}`,
  ]
  return `${membership ? 'Changed' : 'New    '} ${displayName} <${email}>: ${notes.filter(Boolean).join('; ')}`
}

/** An existing file is never overwritten, because it may hold the only copy of other passwords. */
async function outputPasswords(newAccounts, passwordsPath, terminal) {
  const records = newAccounts.map(({ displayName, email, password }) => [displayName, email, password])
  const options = { header: true, columns: ['Name', 'E-mail', 'Temporary password'], escape_formulas: true }
  if (!passwordsPath) {
    terminal.printLine(`\n${stringify(records, options)}`)
    return
  }

  await writeFile(passwordsPath, stringify(records, { ...options, bom: true, quoted: true }), {
    flag: 'wx',
    mode: OWNER_ONLY_MODE,
  })
  terminal.printLine(`The temporary passwords are in ${passwordsPath}.`)
}

export async function runImportMembers(path, { eventId, passwordsFile, dryRun: isDryRun, sheetOptions, terminal }) {
  await requireEvent(eventId)
  const { members, warnings } = await readMemberSheet(path, sheetOptions)
  const { changes, unchangedCount, missingMemberships } = planMemberImport(members, {
    accounts: await findAccounts(members.map(({ email }) => email)),
    memberships: await readRecords('memberships', { eventId }),
  })
  for (const change of changes) terminal.printLine(describeChange(change))
  for (const { displayName } of missingMemberships) terminal.printLine(`Not in the sheet, kept: ${displayName}`)
  terminal.printWarnings(warnings)

  if (!isDryRun) {
    // Passwords come first, so that an interrupted import leaves no account with an unknown password.
    const newAccounts = changes.filter(({ password }) => password)
    if (newAccounts.length > 0) await outputPasswords(newAccounts, passwordsFile, terminal)
    await terminal.showProgress('Writing members', changes.length, (onProgress) =>
      applyMemberImport(eventId, changes, onProgress),
    )
  }

  printImportSummary(terminal, 'Members', {
    writeCount: changes.length,
    newCount: changes.filter(({ membership }) => !membership).length,
    unchangedCount,
    missingCount: missingMemberships.length,
    isDryRun,
  })
}
