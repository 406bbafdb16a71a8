// Input files for tests of the admin command line.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

const directory = mkdtempSync(join(tmpdir(), 'rigday-test-'))

afterAll(() => rmSync(directory, { recursive: true }))

export function getSamplePath(name) {
  return fileURLToPath(new URL(`../../admin/samples/${name}`, import.meta.url))
}

/** Returns the path of a file called `name` that does not exist yet. */
export function createFilePath(name) {
  return join(mkdtempSync(join(directory, 'file-')), name)
}

export function writeTestFile(name, content) {
  const path = createFilePath(name)
  writeFileSync(path, content)
  return path
}

export function writeSheet(...lines) {
  return writeTestFile('sheet.csv', lines.join('\n'))
}
