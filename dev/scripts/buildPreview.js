// Builds the browser preview that the Playwright tests open. Minifying would only slow the build and hide names.
import { PREVIEW_DIRECTORY } from './previewDirectory.js'
import { runExpo } from './runExpo.js'

const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY]
const { failed } = await runExpo('dev', exportArguments, { reject: false })

process.exitCode = failed ? 1 : 0
