// Tests that a comment draft keeps track of whom it mentions while it is edited.
import {
  addChoice,
  changeDraftText,
  createDraft,
  getSuggestions,
  insertMention,
  resolveMentions,
} from './mentionDraft.js'
import { createNameIndex } from './mentions.js'

const alexLead = { userId: 'alexLead', displayName: 'Alex Kim', role: 'crew_lead' }
const alexTeam = { userId: 'alexTeam', displayName: 'Alex Kim', role: 'team' }
const ann = { userId: 'ann', displayName: 'Ann', role: 'team' }
const annLee = { userId: 'annLee', displayName: 'Ann Lee', role: 'team' }
const unassignedVendor = { userId: 'dana', displayName: 'Dana Kim', role: 'vendor' }
const assignedVendor = { userId: 'diego', displayName: 'Diego Ruiz', role: 'vendor' }
const nameIndex = createNameIndex([alexLead, alexTeam, ann, annLee, unassignedVendor, assignedVendor])
const item = { assigneeIds: ['diego'] }

const createTypedDraft = (text) => ({ text, choices: [] })
const resolveDraft = (draft) => resolveMentions(draft, nameIndex, item)

describe('insertMention', () => {
  test.each([
    ['@Al', { start: 0, end: 3 }, '@Alex Kim |'],
    ['Ask @Al about it', { start: 4, end: 7 }, 'Ask @Alex Kim |about it'],
    ['Ask @about it', { start: 4, end: 5 }, 'Ask @Alex Kim |about it'],
    ['@Al, ready?', { start: 0, end: 3 }, '@Alex Kim,| ready?'],
  ])('completes "%s" and puts the cursor after the name', (text, range, expectedMarkedText) => {
    const { draft, cursorIndex } = insertMention(createTypedDraft(text), range, alexTeam)

    expect(`${draft.text.slice(0, cursorIndex)}|${draft.text.slice(cursorIndex)}`).toBe(expectedMarkedText)
  })

  test('keeps a later choice when a mention is inserted before it', () => {
    const { draft } = insertMention(createDraft('@ and @Alex Kim', [alexTeam]), { start: 0, end: 1 }, alexLead)

    expect(resolveDraft(draft).mentionIds).toEqual(['alexLead', 'alexTeam'])
  })
})

describe('changeDraftText', () => {
  test.each([
    ['text is added before it', 'Oh hi @Alex Kim ok', 0, ['alexTeam']],
    ['text is removed before it', '@Alex Kim ok', 0, ['alexTeam']],
    ['text is added after it', 'hi @Alex Kim, all ok', 12, ['alexTeam']],
    ['its last letter is deleted', 'hi @Alex Ki ok', 12, []],
    ['its "@" is deleted', 'hi Alex Kim ok', 4, []],
    ['it is overwritten with another name', 'hi @Ann Lee ok', 4, ['annLee']],
    ['its name becomes a longer word', 'hi @Alex Kimball ok', 12, []],
    ['it becomes part of an e-mail address', 'hi dock@Alex Kim ok', 3, []],
    ['everything is deleted', '', 0, []],
  ])('updates a chosen mention when %s', (_description, text, cursorIndex, expectedMentionIds) => {
    const draft = changeDraftText(createDraft('hi @Alex Kim ok', [alexTeam]), text, cursorIndex)

    expect(resolveDraft(draft)).toMatchObject({ mentionIds: expectedMentionIds, ambiguousMention: null })
  })

  test('keeps a choice while a word is typed directly before it', () => {
    const joinedDraft = changeDraftText(createDraft('@Alex Kim', [alexTeam]), 'Hi@Alex Kim', 0)

    expect(resolveDraft(changeDraftText(joinedDraft, 'Hi @Alex Kim', 2)).mentionIds).toEqual(['alexTeam'])
  })

  test.each([
    ['first', 0, ['alexTeam']],
    ['second', 10, ['alexLead']],
  ])('keeps the other member when the %s of two equal names is deleted', (_position, cursorIndex, expectedIds) => {
    const draft = createDraft('@Alex Kim @Alex Kim ', [alexLead, alexTeam])

    expect(resolveDraft(changeDraftText(draft, '@Alex Kim ', cursorIndex)).mentionIds).toEqual(expectedIds)
  })
})

describe('getSuggestions', () => {
  test('lists a vendor who cannot read the item last', () => {
    const suggestions = getSuggestions(createTypedDraft('@D'), 2, nameIndex, item)

    expect(suggestions.members).toEqual([assignedVendor, unassignedVendor])
  })

  test('stops once a member is chosen, although a longer name matches', () => {
    const { draft, cursorIndex } = insertMention(createTypedDraft('@An'), { start: 0, end: 3 }, ann)

    expect(getSuggestions(draft, cursorIndex, nameIndex, item)).toBeNull()
  })
})

describe('resolveMentions', () => {
  test('lists a member once', () => {
    expect(resolveDraft(createTypedDraft('@Diego Ruiz, @Ann, @Diego Ruiz')).mentionIds).toEqual(['diego', 'ann'])
  })

  test('leaves out and names a vendor who cannot read the item', () => {
    expect(resolveDraft(createTypedDraft('@Dana Kim hello'))).toMatchObject({
      mentionIds: [],
      unavailableNames: ['Dana Kim'],
    })
  })

  test('reports a shared name that was typed without a choice', () => {
    expect(resolveDraft(createTypedDraft('Hi @Alex Kim'))).toMatchObject({
      mentionIds: [],
      ambiguousMention: { start: 3, end: 12, members: [alexLead, alexTeam] },
    })
  })

  test('resolves a shared name to the member who is then chosen', () => {
    const draft = addChoice(createTypedDraft('Hi @Alex Kim'), { start: 3, end: 12 }, alexTeam)

    expect(resolveDraft(draft)).toMatchObject({ mentionIds: ['alexTeam'], ambiguousMention: null })
  })

  test('prefers a choice to a longer name that the following text spells', () => {
    const draft = changeDraftText(createDraft('@Ann ', [ann]), '@Ann Lee needs you', 5)

    expect(resolveDraft(draft).mentionIds).toEqual(['ann'])
  })

  test('mentions nobody when the chosen member has left and their namesake remains', () => {
    const draft = createDraft('@Alex Kim hello', [alexTeam])

    expect(resolveMentions(draft, createNameIndex([alexLead]), item).mentionIds).toEqual([])
  })
})
