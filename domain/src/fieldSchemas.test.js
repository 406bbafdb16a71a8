import { completionNoteSchema, fileInputSchema, idSchema, parseInput, tagsSchema, titleSchema } from './fieldSchemas.js'

const FILE = { id: 'file', name: 'Rider.pdf', mimeType: 'application/pdf', sizeBytes: 1 }

test.each(['a/b', '..', '__proto__', '', 'a'.repeat(129)])('rejects the id %j', (id) => {
  expect(() => parseInput(idSchema, id)).toThrow('letters, digits, hyphens or underscores')
})

test('names the length and the limit of a title that is too long', () => {
  expect(() => parseInput(titleSchema, 'a'.repeat(121))).toThrow('The title has 121 characters. The limit is 120.')
})

test('rejects a title of only whitespace', () => {
  expect(() => parseInput(titleSchema, ' \n')).toThrow('Enter a title.')
})

test.each([undefined, null, '  '])('converts the note %j to null', (note) => {
  expect(parseInput(completionNoteSchema, note)).toBeNull()
})

test('removes repeated tags', () => {
  expect(parseInput(tagsSchema, ['audio', ' audio ', 'stage'])).toEqual(['audio', 'stage'])
})

test('accepts a file of exactly 25 MB', () => {
  expect(parseInput(fileInputSchema, { ...FILE, sizeBytes: 25_000_000 }).sizeBytes).toBe(25_000_000)
})

test('names the size and the limit of a file that is one byte too large', () => {
  expect(() => parseInput(fileInputSchema, { ...FILE, sizeBytes: 25_000_001 })).toThrow(
    'The file is 25.1 MB. The limit is 25 MB.',
  )
})

test('rejects a media type that would add a header', () => {
  expect(() => parseInput(fileInputSchema, { ...FILE, mimeType: 'text/plain\r\nX-Extra: 1' })).toThrow(
    'Invalid mimeType',
  )
})
