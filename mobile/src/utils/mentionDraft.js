// Edits a comment draft, `{ text, choices }`. A choice, `{ start, end, userId }`, ties a range of `text` to one member.
import { canReadItem } from '@rigday/domain'
import { createNameIndex, findCompletions, findMentions, isDelimited } from './mentions.js'

export const EMPTY_DRAFT = { text: '', choices: [] }

/** Returns the draft for editing a comment. `mentionedMembers` is in the order of the comment's `mentionIds`. */
export function createDraft(text, mentionedMembers) {
  const choices = []
  for (const { start, end, members } of findMentions(text, createNameIndex(mentionedMembers))) {
    const unusedMember = members.find((member) => !choices.some((choice) => choice.userId === member.userId))
    choices.push({ start, end, userId: (unusedMember ?? members[0]).userId })
  }
  return { text, choices }
}

/** Returns the range of `oldText` that an edit replaced. `cursorIndex` locates an edit within repeated text. */
function findReplacedRange(oldText, newText, cursorIndex) {
  const sharedLength = Math.min(oldText.length, newText.length)
  let start = 0
  while (start < Math.min(sharedLength, cursorIndex) && oldText[start] === newText[start]) start += 1

  let suffixLength = 0
  while (start + suffixLength < sharedLength && oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)) {
    suffixLength += 1
  }
  return { start, end: oldText.length - suffixLength }
}

/** Drops the choices that overlap `replacedRange`, and moves the later ones by `lengthChange`. */
function shiftChoices(choices, replacedRange, lengthChange) {
  return choices.flatMap((choice) => {
    if (choice.end <= replacedRange.start) return [choice]
    if (choice.start < replacedRange.end) return []
    return [{ ...choice, start: choice.start + lengthChange, end: choice.end + lengthChange }]
  })
}

/** Returns `draft` after the user changed its text to `text` with the cursor at `cursorIndex`. */
export function changeDraftText(draft, text, cursorIndex) {
  const replacedRange = findReplacedRange(draft.text, text, cursorIndex)
  return { text, choices: shiftChoices(draft.choices, replacedRange, text.length - draft.text.length) }
}

/** Replaces `range` with a mention of `member`. Returns the new `draft` and the `cursorIndex` that follows it. */
export function insertMention(draft, range, member) {
  const textThroughMention = `${draft.text.slice(0, range.start)}@${member.displayName}`
  const remainingText = draft.text.slice(range.end)
  const separator = /^[\s.,:;!?]/.test(remainingText) ? '' : ' '
  const text = textThroughMention + separator + remainingText

  const choice = { start: range.start, end: textThroughMention.length, userId: member.userId }
  const otherChoices = shiftChoices(draft.choices, range, text.length - draft.text.length)
  return { draft: { text, choices: [...otherChoices, choice] }, cursorIndex: choice.end + 1 }
}

/** Returns `draft` with the name that is already typed in `range` tied to `member`. */
export function addChoice(draft, range, member) {
  return { ...draft, choices: [...draft.choices, { start: range.start, end: range.end, userId: member.userId }] }
}

/** A choice that typing has joined to a word stays in the draft, and applies again once a space separates them. */
function getActiveChoices(draft) {
  return draft.choices.filter((choice) => isDelimited(draft.text, choice))
}

function hasChoiceAt(draft, start) {
  return getActiveChoices(draft).some((choice) => choice.start === start)
}

/** Returns the completions at `cursorIndex`, with the members who cannot read `item` last, or null. */
export function getSuggestions(draft, cursorIndex, nameIndex, item) {
  const completions = findCompletions(draft.text, cursorIndex, nameIndex)
  if (!completions || hasChoiceAt(draft, completions.start)) return null

  const availableMembers = completions.members.filter((member) => canReadItem(member, item))
  const unavailableMembers = completions.members.filter((member) => !canReadItem(member, item))
  return { ...completions, members: [...availableMembers, ...unavailableMembers] }
}

/** Returns the mentions of `draft` in text order. A chosen mention has one member, or none if they left the event. */
function findDraftMentions(draft, nameIndex) {
  const allMembers = [...nameIndex.membersByName.values()].flat()
  const chosenMentions = getActiveChoices(draft).map(({ start, end, userId }) => ({
    start,
    end,
    members: allMembers.filter((member) => member.userId === userId),
  }))
  const typedMentions = findMentions(draft.text, nameIndex).filter((mention) => !hasChoiceAt(draft, mention.start))
  return [...chosenMentions, ...typedMentions].sort((first, second) => first.start - second.start)
}

/**
 * Returns whom `draft` mentions on `item`:
 * - `mentionIds`: the user ids to store with the comment.
 * - `unavailableNames`: the names of mentioned members who cannot read `item`. They are not in `mentionIds`.
 * - `ambiguousMention`: the first `{ start, end, members }` that needs a choice before sending, or null.
 */
export function resolveMentions(draft, nameIndex, item) {
  const mentionIds = new Set()
  const unavailableNames = new Set()
  let ambiguousMention = null

  for (const mention of findDraftMentions(draft, nameIndex)) {
    const { members } = mention
    if (!members.some((member) => canReadItem(member, item))) {
      members.forEach((member) => unavailableNames.add(member.displayName))
    } else if (members.length > 1) {
      ambiguousMention ??= mention
    } else {
      mentionIds.add(members[0].userId)
    }
  }
  return { mentionIds: [...mentionIds], unavailableNames: [...unavailableNames], ambiguousMention }
}
