// Opens one of the item's pictures in the full-screen viewer.
import { useNavigation } from '@react-navigation/native'
import { useItemContext } from './ItemContext.js'

/** Returns `openImage(file)`. `file` has a `storageKey`, or a `path` while it is unsent. */
export function useOpenImage() {
  const navigation = useNavigation()
  const { item } = useItemContext()

  return ({ name, mimeType, storageKey, path }) =>
    navigation.navigate('ImageViewer', { eventId: item.eventId, itemId: item.id, name, mimeType, storageKey, path })
}
