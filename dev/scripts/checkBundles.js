// Exports the iOS and Android bundles of mobile/, prints their sizes, and fails if either holds development code.
import { readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { findForbiddenSources } from './findForbiddenSources.js'
import { runExpo } from './runExpo.js'

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../mobile/dist')
const PLATFORMS = ['ios', 'android']
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

async function readJson(path) {
  return JSON.parse(await readFile(path, 'utf8'))
}

const exportArguments = [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
]
const { failed } = await runExpo('mobile', exportArguments, { reject: false })
if (failed) process.exit(1)

const { fileMetadata } = await readJson(join(OUTPUT_DIRECTORY, 'metadata.json'))

for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const { size } = await stat(bundlePath)
  const { sources } = await readJson(`${bundlePath}.map`)
  const forbiddenSources = findForbiddenSources(sources)

  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, ${forbiddenSources.length} forbidden`,
  )
  for (const source of forbiddenSources) console.error(`  ${source} must not be in the ${platform} bundle`)
  if (forbiddenSources.length > 0) process.exitCode = 1
}
