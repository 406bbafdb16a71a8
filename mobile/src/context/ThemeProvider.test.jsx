// Tests that the appearance setting also reaches the system's own UI.
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { createMemoryDevice } from '../../../dev/fakes/createMemoryDevice.js'
import { ServicesContext } from './ServicesContext.js'
import { useTheme } from './ThemeContext.js'
import ThemeProvider from './ThemeProvider.jsx'

async function renderTheme(device) {
  const wrapper = ({ children }) => (
    <ServicesContext value={device}>
      <ThemeProvider>{children}</ThemeProvider>
    </ServicesContext>
  )
  const { result } = renderHook(useTheme, { wrapper })
  await waitFor(() => expect(result.current).not.toBeNull())
  return result.current
}

test('applies the stored appearance to native UI at launch', async () => {
  const device = createMemoryDevice()
  await device.keyValueStorage.setItem('appearance', 'dark')

  await renderTheme(device)

  expect(device.getNativeAppearance()).toBe('dark')
})

test('applies a changed appearance to native UI', async () => {
  const device = createMemoryDevice()
  const { setAppearance } = await renderTheme(device)

  act(() => setAppearance('light'))

  expect(device.getNativeAppearance()).toBe('light')
})
