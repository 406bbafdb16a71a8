// A picture that zooms with a pinch, a double tap or, for one hand, two buttons.
import { useRef } from 'react'
import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import IconButton from '../../components/IconButton.jsx'
import { spacing } from '../../constants/theme.js'
import { useBottomPadding } from '../../hooks/useBottomPadding.js'

const MIN_ZOOM = 1
const MAX_ZOOM = 8
const BUTTON_ZOOM_FACTOR = 2

export default function ZoomableImage({ uri, label, onError }) {
  const paddingBottom = useBottomPadding()
  const zoomableViewRef = useRef(null)
  const zoomLevelRef = useRef(MIN_ZOOM)

  function trackZoomLevel({ zoomLevel }) {
    zoomLevelRef.current = zoomLevel
  }

  function multiplyZoom(factor) {
    zoomableViewRef.current.zoomTo(Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoomLevelRef.current * factor)))
  }

  return (
    <>
      <ReactNativeZoomableView
        ref={zoomableViewRef}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomStep={2}
        visualTouchFeedbackEnabled={false}
        onTransform={trackZoomLevel}
      >
        <Image
          accessible
          accessibilityRole="image"
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          onError={onError}
          style={styles.image}
        />
      </ReactNativeZoomableView>
      <View style={[styles.buttons, { paddingBottom }]}>
        <IconButton icon="zoom-out" label="Zoom out" onPress={() => multiplyZoom(1 / BUTTON_ZOOM_FACTOR)} />
        <IconButton icon="zoom-in" label="Zoom in" onPress={() => multiplyZoom(BUTTON_ZOOM_FACTOR)} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.md },
})
