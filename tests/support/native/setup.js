// Replaces the native modules and measurements that Jest lacks.
import 'react-native-gesture-handler/jestSetup.js'
import { configure } from '@testing-library/react-native'

// React's development build captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10

configure({ asyncUtilTimeout: 10_000 })

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: jest.fn() }))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWithHeight = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWithHeight(1200),
    measureFirstChildLayout: measureWithHeight(1200),
    measureItemLayout: measureWithHeight(80),
  }
})
