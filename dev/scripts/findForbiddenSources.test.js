// Tests the rule behind `npm run check:bundles`.
import { findForbiddenSources } from './findForbiddenSources.js'

const APP_SOURCES = ['/mobile/index.js', '/domain/index.js', '/node_modules/expo/src/dev/index.js']

test('accepts the app, the domain rules and their libraries', () => {
  expect(findForbiddenSources(APP_SOURCES)).toEqual([])
})

test.each(['/dev/seed/logins.js', '/tests/support/fixtures.js', '/node_modules/react-native-web/dist/index.js'])(
  'reports %s',
  (source) => {
    expect(findForbiddenSources([...APP_SOURCES, source])).toEqual([source])
  },
)

test('throws instead of passing when the paths have another format', () => {
  expect(() => findForbiddenSources(['index.js', '../dev/config.js'])).toThrow('/mobile/index.js')
})
