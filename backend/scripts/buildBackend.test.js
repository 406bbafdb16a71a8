// The content of the deployable directory. `npm run test:object-store` installs and runs it.
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildBackend } from './buildBackend.js'

let outputDirectory

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'rigday-build-'))
  await buildBackend(outputDirectory)
})

afterAll(() => rm(outputDirectory, { recursive: true }))

const readOutput = (name) => readFile(join(outputDirectory, name), 'utf8')

test('declares an exact version of each package that the bundle imports, and of no other', async () => {
  const imports = (await readOutput('index.js')).matchAll(/ from "(?!node:)((?:@[^/]+\/)?[^/"]+)/g)
  const expectedEntries = [...imports].map(([, packageName]) => [packageName, expect.stringMatching(/^\d+\.\d+\.\d+$/)])

  const { dependencies } = JSON.parse(await readOutput('package.json'))

  expect(dependencies).toEqual(Object.fromEntries(expectedEntries))
})

test('bundles the domain workspace', async () => {
  expect(await readOutput('index.js')).toContain('function isBaseVersionAccepted(')
})
