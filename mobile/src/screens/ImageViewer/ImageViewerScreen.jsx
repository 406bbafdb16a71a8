// One picture, full screen.
import LoadStateView from '../../components/LoadStateView.jsx'
import Screen from '../../components/Screen.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import DarkThemeScope from '../../context/DarkThemeScope.jsx'
import { useItemLoadState } from '../../hooks/useItemLoadState.js'
import ImageViewerContent from './ImageViewerContent.jsx'

export default function ImageViewerScreen({ route }) {
  const { eventId, itemId, ...file } = route.params
  const loadState = useItemLoadState(eventId, itemId)
  // A picture with a `path` is the user's own unsent one, which they keep after the item is gone.
  const isRevoked = !file.path && (loadState === 'noAccess' || loadState === 'deleted')

  return (
    <DarkThemeScope>
      <Screen>
        {isRevoked ? (
          <>
            <ScreenHeader isModal isFullWidth />
            <LoadStateView loadState={loadState} />
          </>
        ) : (
          <ImageViewerContent {...file} />
        )}
      </Screen>
    </DarkThemeScope>
  )
}
