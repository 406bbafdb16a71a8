// The app's one stack. The session decides which screens exist, so no link or restart can skip a step.
import { useState } from 'react'
import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import * as SplashScreen from 'expo-splash-screen'
import { useSelector } from 'react-redux'
import ActionFeedback from '../components/ActionFeedback.jsx'
import { useTheme } from '../context/ThemeContext.js'
import AccountLoadingScreen from '../screens/AccountLoading/AccountLoadingScreen.jsx'
import BoardScreen from '../screens/Board/BoardScreen.jsx'
import CompleteItemScreen from '../screens/CompleteItem/CompleteItemScreen.jsx'
import EventListScreen from '../screens/EventList/EventListScreen.jsx'
import FirstLoginScreen from '../screens/FirstLogin/FirstLoginScreen.jsx'
import ImageViewerScreen from '../screens/ImageViewer/ImageViewerScreen.jsx'
import ItemDetailScreen from '../screens/ItemDetail/ItemDetailScreen.jsx'
import NotificationListScreen from '../screens/NotificationList/NotificationListScreen.jsx'
import ProfileScreen from '../screens/Profile/ProfileScreen.jsx'
import QuickItemScreen from '../screens/QuickItem/QuickItemScreen.jsx'
import SignInScreen from '../screens/SignIn/SignInScreen.jsx'
import UnsentChangesScreen from '../screens/UnsentChanges/UnsentChangesScreen.jsx'
import { selectProfile } from '../store/optimisticSelectors.js'
import { selectSessionStatus } from '../store/storedSelectors.js'
import { linking } from './linking.js'
import { useExternalNavigation } from './useExternalNavigation.js'

const Stack = createNativeStackNavigator()

// These screens are cards rather than native modals, so that snackbars and pushed screens appear above them.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' }
const LINKING_WITHOUT_LAUNCH_LINK = { ...linking, getInitialURL: () => null }

function selectStage(state) {
  const sessionStatus = selectSessionStatus(state)
  if (sessionStatus !== 'signedIn') return sessionStatus

  const profile = selectProfile(state)
  if (!profile) return 'loadingProfile'
  return profile.mustChangePassword ? 'firstLogin' : 'ready'
}

export default function RootStack({ shouldOpenLaunchLink }) {
  const { palette, isDark } = useTheme()
  const stage = useSelector(selectStage)
  const navigationRef = useNavigationContainerRef()
  const [rootRouteName, setRootRouteName] = useState(null)
  useExternalNavigation({ navigationRef, isReady: stage === 'ready' && rootRouteName === 'EventList' })

  function updateRootRouteName() {
    setRootRouteName(navigationRef.getRootState().routes[0].name)
  }

  function revealScreens() {
    updateRootRouteName()
    SplashScreen.hide()
  }

  if (stage === 'restoring') return null

  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={shouldOpenLaunchLink ? linking : LINKING_WITHOUT_LAUNCH_LINK}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
      onReady={revealScreens}
      onStateChange={updateRootRouteName}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Rigday' }}>
        {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === 'loadingProfile' && (
          <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} options={{ animation: 'fade' }} />
        )}
        {stage === 'firstLogin' && <Stack.Screen name="FirstLogin" component={FirstLoginScreen} />}
        {stage === 'ready' && (
          <>
            <Stack.Screen name="EventList" component={EventListScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="Board" component={BoardScreen} />
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
            <Stack.Screen name="NotificationList" component={NotificationListScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
            <Stack.Screen name="CompleteItem" component={CompleteItemScreen} options={SLIDE_UP_OPTIONS} />
            <Stack.Screen name="QuickItem" component={QuickItemScreen} options={SLIDE_UP_OPTIONS} />
            <Stack.Screen
              name="ImageViewer"
              component={ImageViewerScreen}
              options={{ animation: 'fade', fullScreenGestureEnabled: false }}
            />
          </>
        )}
      </Stack.Navigator>
      {stage === 'ready' && <ActionFeedback navigationRef={navigationRef} />}
    </NavigationContainer>
  )
}
