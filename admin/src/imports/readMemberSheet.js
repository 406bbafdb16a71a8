// Reads a crew list.
import { LIMITS } from '@rigday/domain'
import * as v from 'valibot'
import { CellError, describeRow, mapRows, parseCellValue } from '../sheets/cellErrors.js'
import { assertCount } from '../sheets/limits.js'
import { readListRows } from '../sheets/readListRows.js'
import { joinLines } from '../sheets/text.js'

const MAX_NAME_LENGTH = 80

export const MEMBER_LAYOUT = {
  requiredFields: ['email', 'role'],
  headersByField: {
    email: ['E-mail', 'E-mail address', 'Mail', 'Work e-mail', 'Contact e-mail'],
    role: ['Role', 'Access', 'Access level', 'Permission'],
    name: ['Full name', 'Display name', 'Name', 'Person', 'Crew member', 'Member', 'Contact name', 'Contact'],
    'first-name': ['First name', 'Given name', 'First'],
    'last-name': ['Last name', 'Surname', 'Family name', 'Last'],
  },
}

const ROLE_PATTERNS = {
  producer: /^producers?$/,
  crew_lead: /^(crew)?lead(er)?s?$/,
  vendor: /^(vendor|supplier)s?$/,
  team: /^((onsite)?team|crew|staff)(member)?$/,
}

export const emailSchema = v.pipe(
  v.string(),
  v.transform((text) => (/<(.+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').toLowerCase()),
  v.maxLength(254, 'This is not an e-mail address.'),
  v.rfcEmail('This is not an e-mail address.'),
  v.regex(/@.+\./, 'This is not an e-mail address.'),
)

const nameSchema = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH, `A name has at most ${MAX_NAME_LENGTH} characters.`))

function parseRole(text) {
  const key = text.toLowerCase().replace(/[\s_-]/g, '')
  const role = Object.keys(ROLE_PATTERNS).find((candidate) => ROLE_PATTERNS[candidate].test(key))
  if (!role) throw new CellError('role', 'This is not a role. Write Producer, Crew lead, Vendor or Team.')
  return role
}

/** Beside only a first-name or only a last-name column, "Name" holds the other part. */
function getFullName({ name = '', 'first-name': firstName, 'last-name': lastName }) {
  const hasOnePartColumn = (firstName === undefined) !== (lastName === undefined)
  const isNameComplete = name && (!hasOnePartColumn || name.includes(firstName ?? lastName))
  return isNameComplete ? name : [firstName, name, lastName].filter(Boolean).join(' ')
}

function parseMember(row) {
  return {
    email: parseCellValue('email', emailSchema, row.values.email),
    role: parseRole(row.values.role),
    displayName: parseCellValue('name', nameSchema, joinLines(getFullName(row.values))) || null,
    row,
  }
}

/** Returns `{ members, warnings }`. A member has `email`, `role`, `displayName` (or null) and its `row`. */
export async function readMemberSheet(path, sheetOptions) {
  const { rows, warnings } = await readListRows(path, MEMBER_LAYOUT, sheetOptions)
  assertCount({ subject: 'The sheet', count: rows.length, unit: 'members', limit: LIMITS.membersPerEvent })

  const membersByEmail = new Map()
  mapRows(rows, (row) => {
    const member = parseMember(row)
    const firstMember = membersByEmail.get(member.email) ?? member
    if (firstMember.role !== member.role || firstMember.displayName !== member.displayName) {
      throw new CellError('email', `${describeRow(firstMember.row)} has the same address with another name or role.`)
    }
    membersByEmail.set(member.email, firstMember)
  })
  return { members: [...membersByEmail.values()], warnings }
}
