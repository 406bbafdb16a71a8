// The viewer's top bar and its picture, or why the picture cannot be shown.
import { useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Button from '../../components/Button.jsx'
import EmptyView from '../../components/EmptyView.jsx'
import IconButton from '../../components/IconButton.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import { useServices } from '../../context/ServicesContext.js'
import { useTheme } from '../../context/ThemeContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { useLocalUri } from '../../hooks/useLocalUri.js'
import ZoomableImage from './ZoomableImage.jsx'

const NOT_SAVED_VIEW = {
  icon: 'cloud-off',
  tone: 'warning',
  title: 'Not saved on this phone',
  message: 'The picture will load as soon as you are back online.',
}
const LOAD_ERROR_VIEW = {
  icon: 'alert-circle',
  tone: 'error',
  title: 'Could not load this picture',
  message: 'It may have been deleted, or this phone may be out of storage.',
}

export default function ImageViewerContent({ name, mimeType, storageKey, path }) {
  const { palette } = useTheme()
  const { sharing } = useServices()
  const { runTask } = useExclusiveTask()
  const { uri, error, retry } = useLocalUri({ storageKey, path })
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false)
  const openInAnotherApp = () => runTask(() => sharing.openFile(uri, { name, mimeType }))

  function renderBody() {
    if (error) {
      return (
        <EmptyView {...(error.reason === 'network' ? NOT_SAVED_VIEW : LOAD_ERROR_VIEW)}>
          <Button icon="refresh-cw" label="Retry" onPress={retry} />
        </EmptyView>
      )
    }
    if (hasDecodeFailed) {
      return (
        <EmptyView
          icon="image"
          tone="warning"
          title="Rigday cannot show this picture"
          message="Another app may be able to."
        >
          <Button icon="share" label="Open in another app" onPress={openInAnotherApp} />
        </EmptyView>
      )
    }
    if (!uri)
      return (
        <ActivityIndicator accessibilityLabel="Loading" size="large" color={palette.accent} style={styles.spinner} />
      )
    return <ZoomableImage uri={uri} label={name} onError={() => setHasDecodeFailed(true)} />
  }

  return (
    <>
      <ScreenHeader isModal isFullWidth title={name}>
        {uri && !hasDecodeFailed ? (
          <IconButton icon="share" label="Open in another app" onPress={openInAnotherApp} />
        ) : null}
      </ScreenHeader>
      {renderBody()}
    </>
  )
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
})
