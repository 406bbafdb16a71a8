// Tests reading a crew list.
import { getSamplePath, writeSheet } from '../../../tests/support/sheetFiles.js'
import { readMemberSheet } from './readMemberSheet.js'

async function readMembers(path) {
  const { members } = await readMemberSheet(path)
  return members.map(({ displayName, email, role }) => [displayName, email, role])
}

test('normalizes the addresses and roles of the sample', async () => {
  expect(await readMembers(getSamplePath('members.csv'))).toEqual([
    ['Maya Okafor', 'maya@northlight.example', 'producer'],
    ["José O'Neil", 'jose@northlight.example', 'crew_lead'],
    ['李明', 'li.ming@apex.example', 'vendor'],
    ['Alex Kim', 'alex.kim@northlight.example', 'team'],
    ['Alex Kim', 'akim@northlight.example', 'team'],
  ])
})

test.each(['First name,Last name', 'Name,Surname'])('joins the columns %s', async (nameHeaders) => {
  const path = writeSheet(`${nameHeaders},Email,Role`, 'Dana,Kim,dana@example.test,Vendor')

  expect(await readMembers(path)).toEqual([['Dana Kim', 'dana@example.test', 'vendor']])
})

test('reads a person who is listed under two headings once', async () => {
  const path = writeSheet(
    'Name,Email,Role',
    'AUDIO,,',
    'Dana,dana@example.test,Team',
    'VIDEO,,',
    'Dana,DANA@example.test,Team',
  )

  expect(await readMembers(path)).toEqual([['Dana', 'dana@example.test', 'team']])
})

test.each([
  ['Dana,dana@example,Team', 'Row 2, column "Email", value "dana@example": This is not an e-mail address.'],
  ['Dana,dana@example.test,Rigger', 'Row 2, column "Role", value "Rigger": This is not a role.'],
  ['Dana,dana@example.test,', 'Row 2, column "Role", value "": This is not a role.'],
  ['Dana,dana@example.test,Team\nDana,dana@example.test,Vendor', 'Row 2 has the same address'],
])('refuses %j', async (line, expectedMessage) => {
  await expect(readMembers(writeSheet('Name,Email,Role', line))).rejects.toThrow(expectedMessage)
})
