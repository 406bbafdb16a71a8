// The live camera with its library, shutter and torch buttons.
import { CameraView } from 'expo-camera'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '../../components/Banner.jsx'
import IconButton from '../../components/IconButton.jsx'
import { formColumn, radii, spacing } from '../../constants/theme.js'
import { useServices } from '../../context/ServicesContext.js'
import { useBottomPadding } from '../../hooks/useBottomPadding.js'
import { useStyles } from '../../hooks/useStyles.js'
import ShutterButton from './ShutterButton.jsx'
import UntickedBanner from './UntickedBanner.jsx'

/** `onCapture` receives a function that takes the photo and resolves to `{ uri }`, or to null if that fails. */
export default function Viewfinder({ item, isSaving, onCapture, onPickFromLibrary, onMountError }) {
  const styles = useStyles(createStyles)
  const { reportError } = useServices()
  const paddingBottom = useBottomPadding()
  const cameraRef = useRef(null)
  const [isCameraReady, setIsCameraReady] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false)

  async function takePhoto() {
    setHasCaptureFailed(false)
    try {
      const { uri } = await cameraRef.current.takePictureAsync()
      return { uri }
    } catch (error) {
      reportError(error)
      setHasCaptureFailed(true)
      return null
    }
  }

  return (
    <View style={[styles.column, { paddingBottom }]}>
      <View style={styles.cameraFrame}>
        <CameraView
          ref={cameraRef}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          enableTorch={isTorchOn}
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
        {hasCaptureFailed && (
          <Banner isAlert tone="error" message="The photo was not taken. Try again." style={styles.captureError} />
        )}
      </View>
      <UntickedBanner item={item} />
      <View style={styles.controls}>
        <IconButton icon="image" label="Choose from library" hitSlop={spacing.md} onPress={onPickFromLibrary} />
        <ShutterButton isReady={isCameraReady} isSaving={isSaving} onPress={() => onCapture(takePhoto)} />
        <IconButton
          accessibilityRole="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? 'primary' : 'outlined'}
          icon="zap"
          label="Torch"
          hitSlop={spacing.md}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    column: { ...formColumn, flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
    cameraFrame: {
      flex: 1,
      justifyContent: 'flex-end',
      borderRadius: radii.card,
      backgroundColor: palette.surface,
      overflow: 'hidden',
    },
    captureError: { margin: spacing.md },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
      paddingVertical: spacing.md,
    },
  })
