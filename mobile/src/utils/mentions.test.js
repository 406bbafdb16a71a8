// Tests mention matching, completion and highlighting.
import { createNameIndex, findCompletions, findMentions, splitByMentions } from './mentions.js'

const NAMES_BY_USER_ID = {
  alex1: 'Alex Kim',
  alex2: 'Alex Kim',
  ann: 'Ann',
  annLee: 'Ann Lee',
  crew: 'A/V (Crew) .*',
  diego: 'Diego Ruiz',
  dj: 'DJ @Ann',
  jose: "José O'Neil",
  lee: 'Lee Park',
  li: '李明',
}
const MEMBERS = Object.entries(NAMES_BY_USER_ID).map(([userId, displayName]) => ({ userId, displayName }))
const nameIndex = createNameIndex(MEMBERS)

const getUserIds = (members) => members.map((member) => member.userId)

describe('findMentions', () => {
  test.each([
    ['a name typed in full', '@Diego Ruiz check rigging', ['diego']],
    ['a name in mid-text', 'Ask @Diego Ruiz first', ['diego']],
    ['a name next to punctuation', '(@Diego Ruiz), done.@Ann?', ['diego', 'ann']],
    ['a possessive', "@Diego Ruiz's truck", ['diego']],
    ['a name on a new line', 'Done\n@Diego Ruiz', ['diego']],
    ['an accent and an apostrophe', "@José O'Neil ready?", ['jose']],
    ['a name typed without its case and accent', "@jose o'neil ready?", ['jose']],
    ['a typographic apostrophe', '@José O’Neil ready?', ['jose']],
    ['a combining accent', "@Jose\u0301 O'Neil", ['jose']],
    ['a Chinese name', '@李明 check rigging', ['li']],
    ['a Chinese name in text without spaces', '请@李明检查吊点', ['li']],
    ['the longer of two names with one prefix', '@Ann Lee is here', ['annLee']],
    ['the shorter name when the longer one ends inside a word', '@Ann Leeds is next', ['ann']],
    ['every member who shares the name', '@Alex Kim hello', ['alex1', 'alex2']],
    ['pattern characters in a name literally', '@A/V (Crew) .* hello', ['crew']],
    ['one mention for a name that contains "@"', '@DJ @Ann hello', ['dj']],
  ])('matches %s', (_description, text, expectedUserIds) => {
    const mentions = findMentions(text, nameIndex)

    expect(mentions.flatMap((mention) => getUserIds(mention.members))).toEqual(expectedUserIds)
  })

  test.each([
    ['an e-mail address', 'Write to dock@ann.example'],
    ['an e-mail address that ends in an accent', 'josé@ann.example'],
    ['a name that continues as another word', '@Annette hello'],
    ['part of a name', '@Diego hello'],
    ['a name without "@"', 'Diego Ruiz'],
    ['someone who is not a member', '@Sam Stone'],
    ['a lone "@"', 'Doors @ 5, @'],
  ])('ignores %s', (_description, text) => {
    expect(findMentions(text, nameIndex)).toEqual([])
  })

  test('distinguishes names that are prefixes of each other among 1,000 members', () => {
    const members = Array.from({ length: 1000 }, (_, index) => ({ userId: `${index}`, displayName: `Crew ${index}` }))

    const mentions = findMentions('@Crew 9, @Crew 99 and @Crew 999', createNameIndex(members))

    expect(mentions.flatMap((mention) => getUserIds(mention.members))).toEqual(['9', '99', '999'])
  })
})

describe('findCompletions', () => {
  /** "|" in `markedText` is the cursor. */
  const findAtCursor = (markedText) => findCompletions(markedText.replace('|', ''), markedText.indexOf('|'), nameIndex)

  test.each([
    ['@|', getUserIds(MEMBERS)],
    ['@di|', ['diego']],
    ['@Diego R|', ['diego']],
    ['Ask @Die| about it', ['diego']],
    ['@jose|', ['jose']],
    ['@neil|', ['jose']],
    ['@李|', ['li']],
    ['@Ann|', ['ann', 'annLee']],
    ['@Ann |', ['annLee']],
    ['@lee|', ['lee', 'annLee']],
    ['@Alex|', ['alex1', 'alex2']],
    ['@Ann and @Die|', ['diego']],
  ])('completes "%s"', (markedText, expectedUserIds) => {
    expect(getUserIds(findAtCursor(markedText).members)).toEqual(expectedUserIds)
  })

  test.each(['Diego|', '|@Diego', 'dock@di|', '@ |', '@zz|', '@Diego Ruiz |', '@Diego Ruiz check|', '@.+|'])(
    'has no completion for "%s"',
    (markedText) => {
      expect(findAtCursor(markedText)).toBeNull()
    },
  )

  test('covers the whole name when the cursor is inside it', () => {
    expect(findAtCursor('Hi @Die|go Ruiz, ready?')).toMatchObject({ start: 3, end: 14 })
  })
})

describe('splitByMentions', () => {
  test('marks only the mentioned members', () => {
    const diego = MEMBERS.find((member) => member.userId === 'diego')

    expect(splitByMentions('@Diego Ruiz ask @Ann Lee', [diego])).toEqual([
      { text: '@Diego Ruiz', isMention: true },
      { text: ' ask @Ann Lee', isMention: false },
    ])
  })
})
