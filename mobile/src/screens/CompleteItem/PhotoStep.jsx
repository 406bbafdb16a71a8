// The first step of Complete Item: the camera, or the alternatives when it cannot be used.
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import Button from '../../components/Button.jsx'
import EmptyView from '../../components/EmptyView.jsx'
import TextLink from '../../components/TextLink.jsx'
import { useServices } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import CompletionHeader from './CompletionHeader.jsx'
import { useCameraPermission } from './useCameraPermission.js'
import Viewfinder from './Viewfinder.jsx'

const CAMERA_PROBLEMS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Rigday uses the camera to show your team the finished work. Allow it in Settings, or use a photo you already have.',
  },
  failed: {
    title: 'The camera did not start',
    message: 'Another app may be using it. Try again, or use a photo you already have.',
  },
}

/** `onSkip` goes on without a new photo: with the one already taken when `hasPhoto`, otherwise with none. */
export default function PhotoStep({ item, hasPhoto, isPhotoRequired, isSaving, onCapture, onPickFromLibrary, onSkip }) {
  const { permissions, reportError } = useServices()
  const { showError } = useSnackbar()
  const isFocused = useIsFocused()
  const permission = useCameraPermission()
  const [hasMountFailed, setHasMountFailed] = useState(false)

  const cameraState = hasMountFailed ? 'failed' : permission
  const problem = CAMERA_PROBLEMS[cameraState]
  const canOmitPhoto = !hasPhoto && !isPhotoRequired
  useAnnouncement(problem?.title)

  function showMountFailure({ message }) {
    reportError(new Error(`CameraView failed to mount: ${message}`))
    setHasMountFailed(true)
  }

  return (
    <>
      <CompletionHeader itemTitle={item.title}>
        {hasPhoto && <TextLink label="Keep photo" disabled={isSaving} onPress={onSkip} />}
        {canOmitPhoto && !problem && <TextLink label="Skip photo" disabled={isSaving} onPress={onSkip} />}
      </CompletionHeader>
      {cameraState === 'granted' && isFocused && (
        <Viewfinder
          item={item}
          isSaving={isSaving}
          onCapture={onCapture}
          onPickFromLibrary={onPickFromLibrary}
          onMountError={showMountFailure}
        />
      )}
      {problem && (
        <EmptyView icon="camera-off" tone="warning" {...problem}>
          {hasMountFailed ? (
            <Button label="Try again" icon="refresh-cw" onPress={() => setHasMountFailed(false)} />
          ) : (
            <Button label="Open Settings" onPress={() => permissions.openSettings().catch(showError)} />
          )}
          <Button
            variant="secondary"
            label="Choose from library"
            icon="image"
            isLoading={isSaving}
            onPress={onPickFromLibrary}
          />
          {canOmitPhoto && <TextLink label="Complete without a photo" disabled={isSaving} onPress={onSkip} />}
        </EmptyView>
      )}
    </>
  )
}
