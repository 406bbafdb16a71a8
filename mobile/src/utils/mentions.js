// Finds "@Display Name" mentions in text, and the members whose names complete a partly typed one.
import { normalizeSearchText } from './text.js'

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}_]/u
const UNSPACED_SCRIPT_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u
const NAME_PART_SEPARATORS = [' ', '-', "'"]

/** Characters of scripts that attach words without a space do not count: a mention can adjoin any of them. */
function isWordCharacter(character = '') {
  return WORD_CHARACTER.test(character) && !UNSPACED_SCRIPT_CHARACTER.test(character)
}

/** Returns whether the range from the "@" at `start` to `end` neither follows a word nor ends inside one. */
export function isDelimited(text, { start, end }) {
  return !isWordCharacter(text[start - 1]) && !(isWordCharacter(text[end - 1]) && isWordCharacter(text[end]))
}

/** Returns the index of every "@" in `text`, except those inside a word, as in an e-mail address. */
function findTriggerIndexes(text) {
  return [...text.matchAll(/@/g)].map((match) => match.index).filter((index) => !isWordCharacter(text[index - 1]))
}

/** Returns the `nameIndex` that the other functions take, with each name in `members` normalized once. */
export function createNameIndex(members) {
  const membersByName = new Map()
  let maxTypedLength = 0
  for (const member of members) {
    const name = normalizeSearchText(member.displayName)
    membersByName.set(name, [...(membersByName.get(name) ?? []), member])
    // A typed letter takes two characters when its accent is a combining mark.
    maxTypedLength = Math.max(maxTypedLength, 2 * name.length)
  }
  return { membersByName, maxTypedLength }
}

/** Returns `{ start, end, members }` for the longest full name after the "@" at `start`, or null. */
function matchLongestName(text, start, { membersByName, maxTypedLength }) {
  const nameStart = start + 1
  for (let end = Math.min(text.length, nameStart + maxTypedLength); end > nameStart; end -= 1) {
    if (!isDelimited(text, { start, end })) continue

    const members = membersByName.get(normalizeSearchText(text.slice(nameStart, end)))
    if (members) return { start, end, members }
  }
  return null
}

/** Returns `{ start, end, members }` for each mention in `text`. `members` holds everyone who has that name. */
export function findMentions(text, nameIndex) {
  const mentions = []
  for (const start of findTriggerIndexes(text)) {
    const isInsidePreviousMention = start < mentions.at(-1)?.end
    const mention = isInsidePreviousMention ? null : matchLongestName(text, start, nameIndex)
    if (mention) mentions.push(mention)
  }
  return mentions
}

/** Returns the members whose name starts with `query`, followed by those with a later name part that does. */
function searchMembers(query, { membersByName }) {
  const prefix = normalizeSearchText(query)
  const nameMatches = []
  const namePartMatches = []
  for (const [name, members] of membersByName) {
    if (name.startsWith(prefix)) {
      nameMatches.push(...members)
    } else if (NAME_PART_SEPARATORS.some((separator) => name.includes(separator + prefix))) {
      namePartMatches.push(...members)
    }
  }
  return [...nameMatches, ...namePartMatches]
}

/**
 * Returns `{ start, end, members }` for the mention that is being typed at `cursorIndex`: the range that a choice
 * replaces, and the members who match. Returns null when no mention is being typed or nobody matches.
 */
export function findCompletions(text, cursorIndex, nameIndex) {
  const start = findTriggerIndexes(text.slice(0, cursorIndex)).at(-1)
  if (start === undefined) return null

  const members = searchMembers(text.slice(start + 1, cursorIndex), nameIndex)
  if (members.length === 0) return null

  const typedNameEnd = matchLongestName(text, start, nameIndex)?.end ?? cursorIndex
  return { start, end: Math.max(cursorIndex, typedNameEnd), members }
}

/** Splits `text` into `{ text, isMention }` segments, where only the names of `mentionedMembers` are mentions. */
export function splitByMentions(text, mentionedMembers) {
  const segments = []
  let segmentStart = 0
  for (const { start, end } of findMentions(text, createNameIndex(mentionedMembers))) {
    segments.push({ text: text.slice(segmentStart, start), isMention: false })
    segments.push({ text: text.slice(start, end), isMention: true })
    segmentStart = end
  }
  segments.push({ text: text.slice(segmentStart), isMention: false })
  return segments.filter((segment) => segment.text !== '')
}
