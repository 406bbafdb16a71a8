// The root component: starts the client on the given services and provides both to the screens.
import { useEffect, useState } from 'react'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'
import CrashView from './src/components/CrashView.jsx'
import { FONT_ASSETS } from './src/constants/fonts.js'
import ReducedMotionProvider from './src/context/ReducedMotionProvider.jsx'
import { ClientContext, ServicesContext } from './src/context/ServicesContext.js'
import SnackbarProvider from './src/context/SnackbarProvider.jsx'
import ThemeProvider from './src/context/ThemeProvider.jsx'
import RootStack from './src/navigation/RootStack.jsx'
import { createClient } from './src/sync/createClient.js'

SplashScreen.preventAutoHideAsync()

export default function App({ services }) {
  const [client] = useState(() => createClient(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const [hasCrashed, setHasCrashed] = useState(false)

  useEffect(() => {
    client.start().catch(services.reportError)
    return () => {
      client.stop()
    }
  }, [client, services])

  function reportCrash(error) {
    setHasCrashed(true)
    SplashScreen.hide()
    services.reportError(error)
  }

  if (!areFontsLoaded && !fontError) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ClientContext value={client}>
            <StoreProvider store={client.store}>
              <ThemeProvider>
                <ReducedMotionProvider>
                  <ErrorBoundary FallbackComponent={CrashView} onError={reportCrash}>
                    <SnackbarProvider>
                      <RootStack shouldOpenLaunchLink={!hasCrashed} />
                    </SnackbarProvider>
                  </ErrorBoundary>
                </ReducedMotionProvider>
              </ThemeProvider>
            </StoreProvider>
          </ClientContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
