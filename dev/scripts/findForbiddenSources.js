// Decides which modules must not be in a phone bundle.
const ENTRY_SOURCE = '/mobile/index.js'
const FORBIDDEN_PATTERN = /^\/(admin|backend|benchmarks|dev|tests)\/|\/node_modules\/(react-dom|react-native-web)\//

/** `sources` comes from the bundle's source map, in which paths start at the repository root. */
export function findForbiddenSources(sources) {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`sources lacks ${ENTRY_SOURCE}, so its path format is not the one that this check expects`)
  }
  return sources.filter((source) => FORBIDDEN_PATTERN.test(source))
}
