// Produces a directory that Cloud Functions can install. A deployment uploads no other workspace, so domain/ is bundled.
import { existsSync } from 'node:fs'
import { copyFile, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'

const NODE_VERSION = '24'
const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

async function readJson(relativePath) {
  return JSON.parse(await readFile(join(BACKEND_DIRECTORY, relativePath), 'utf8'))
}

/** Returns the backend's registry dependencies at the versions in the lock file, which the tests ran against. */
async function readLockedDependencies() {
  const { dependencies } = await readJson('package.json')
  const { packages } = await readJson('../package-lock.json')
  const getVersion = (name) => (packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version
  const names = Object.keys(dependencies).filter((name) => !name.startsWith('@rigday/'))
  return Object.fromEntries(names.map((name) => [name, getVersion(name)]))
}

/** Writes index.js, package.json and, if it exists, a copy of backend/.env to `outputDirectory`. */
export async function buildBackend(outputDirectory) {
  const dependencies = await readLockedDependencies()
  await build({
    entryPoints: [join(BACKEND_DIRECTORY, 'index.js')],
    outdir: outputDirectory,
    bundle: true,
    external: Object.keys(dependencies),
    format: 'esm',
    platform: 'node',
    target: `node${NODE_VERSION}`,
  })

  const manifest = {
    name: 'rigday-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies,
  }
  await writeFile(join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`)

  const settingsPath = join(BACKEND_DIRECTORY, '.env')
  if (existsSync(settingsPath)) await copyFile(settingsPath, join(outputDirectory, '.env'))
}
