// Resolves the names and addresses in an assignees cell to members.
import { assigneeIdsSchema } from '@rigday/domain'
import { CellError, parseCellValue } from '../sheets/cellErrors.js'
import { getComparisonKey, splitList } from '../sheets/text.js'

/** Text is split at the next separator only if no member has it as a name, so "Smith & Sons, Inc." stays whole. */
const SEPARATORS = [/[;|\n]/, ',', /\/|&| \+ | and /i]

/** `members` have `userId`, `displayName` and `email`. The result maps a cell's text to `{ userIds, unknownNames }`. */
export function createAssigneeResolver(members) {
  const membersByKey = new Map()
  for (const member of members) {
    for (const key of new Set([member.email, member.displayName].map(getComparisonKey))) {
      membersByKey.set(key, [...(membersByKey.get(key) ?? []), member])
    }
  }

  function findMember(text) {
    const bracketedAddress = /^[^<>,;&/\n]*[<(](\S+@\S+)[>)]$/.exec(text)?.[1]
    const candidates = membersByKey.get(getComparisonKey(bracketedAddress ?? text)) ?? []
    if (candidates.length > 1) {
      const addresses = candidates.map(({ email }) => email).sort()
      throw new CellError('assignees', `"${text}" is ambiguous. Write ${addresses.join(' or ')}.`)
    }
    return candidates[0]
  }

  function findAssignees(text, [separator, ...finerSeparators]) {
    const member = findMember(text)
    if (member || !separator) return [{ name: text, member }]
    return splitList(text, separator).flatMap((part) => findAssignees(part, finerSeparators))
  }

  return function resolveAssignees(text) {
    const assignees = findAssignees(text, SEPARATORS)
    const userIds = assignees.flatMap(({ member }) => member?.userId ?? [])
    return {
      userIds: parseCellValue('assignees', assigneeIdsSchema, userIds),
      unknownNames: assignees.filter(({ member }) => !member).map(({ name }) => name),
    }
  }
}
