// A picture that zooms with a pinch, a double tap or, for one hand, two buttons.
import { useRef } from 'react'
import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view'
import { Image, useImage } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import IconButton from '../../components/IconButton.jsx'
import { spacing } from '../../constants/theme.js'
import { useBottomPadding } from '../../hooks/useBottomPadding.js'

const MIN_ZOOM = 1
const MAX_ZOOM = 8
const BUTTON_ZOOM_FACTOR = 2
// Android crashes when it draws a bitmap over 100 MB, which is about 25 megapixels.
const MAX_EDGE_PIXELS = 4096

export default function ZoomableImage({ uri, label, onError }) {
  const paddingBottom = useBottomPadding()
  const image = useImage(uri, { maxWidth: MAX_EDGE_PIXELS, maxHeight: MAX_EDGE_PIXELS, onError })
  const zoomableViewRef = useRef(null)
  const transformRef = useRef({ zoomLevel: MIN_ZOOM, originalWidth: 0, originalHeight: 0 })

  function trackTransform(transform) {
    transformRef.current = transform
  }

  function multiplyZoom(factor) {
    const { zoomLevel, originalWidth, originalHeight } = transformRef.current
    // Only with a centre does zoomTo also move a panned picture back within its borders.
    const center = { x: originalWidth / 2, y: originalHeight / 2 }
    zoomableViewRef.current.zoomTo(Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoomLevel * factor)), center)
  }

  return (
    <>
      <ReactNativeZoomableView
        ref={zoomableViewRef}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomStep={2}
        visualTouchFeedbackEnabled={false}
        onTransform={trackTransform}
      >
        <Image
          accessible
          accessibilityRole="image"
          accessibilityLabel={label}
          source={image}
          contentFit="contain"
          allowDownscaling={false}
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
