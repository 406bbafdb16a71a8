// Command line: builds the deployable backend in backend/dist.
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { buildBackend } from './buildBackend.js'

const outputDirectory = join(import.meta.dirname, '../dist')

await rm(outputDirectory, { recursive: true, force: true })
await buildBackend(outputDirectory)
console.log(`Built ${outputDirectory}`)
