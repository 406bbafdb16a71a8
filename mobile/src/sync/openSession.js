// Everything that runs for one signed-in user, and the commands that the screens call.
import mitt from 'mitt'
import { restoreBoardSettings, setBoardSettings } from './boardSettings.js'
import { openCache } from './cache/openCache.js'
import { createWritePath } from './createWritePath.js'
import { openFileDownloads } from './downloads/fileDownloads.js'
import { createOfflineSave } from './downloads/offlineSave.js'
import { createPushRegistration } from './pushRegistration.js'
import { loadMoreRecords } from './reads/liveResults.js'
import { openAccount } from './reads/openAccount.js'
import { openBoard } from './reads/openBoard.js'
import { openItem } from './reads/openItem.js'
import { retryReads, startReconnection } from './reads/reconnection.js'
import { refreshItem } from './reads/refreshItem.js'
import { createSharedResources } from './reads/sharedResources.js'

/** Loads what is saved for `userId`, without waiting for the network. Aborting `signal` stops everything at once. */
export async function openSession({ services, store, userId, installationId, signal }) {
  const resources = createSharedResources(signal)
  const cache = await openCache({ services, userId, signal })
  const fileDownloads = await openFileDownloads({ services, store, userId, signal, cache })
  // Every module under reads/ and downloads/ takes this as `context`. `emitter` carries the 'retry' event.
  const context = { services, store, userId, signal, cache, fileDownloads, resources, emitter: mitt() }
  await restoreBoardSettings(context)

  const pushRegistration = createPushRegistration(context, installationId)
  const writePath = createWritePath({
    services,
    store,
    userId,
    installationId,
    refreshItem: (eventId, itemId, sections) => refreshItem(context, { eventId, itemId }, sections),
  })

  resources.run(() => writePath.stop)
  resources.run(() => openAccount(context))
  resources.run(() => startReconnection(context))
  resources.run(pushRegistration.start)
  if (!signal.aborted) await writePath.start()

  return {
    userId,
    queue: writePath.queue,
    attachments: writePath.attachments,
    drafts: writePath.drafts,
    downloads: { getFileUri: fileDownloads.getFileUri, ...createOfflineSave(context) },
    openBoard: (eventId) => resources.run(() => openBoard(context, eventId)),
    openItem: (eventId, itemId) => resources.run(() => openItem(context, { eventId, itemId })),
    loadMoreItemRecords: (itemId, section) => loadMoreRecords(context, section, itemId),
    loadMoreNotifications: () => loadMoreRecords(context, 'notifications', userId),
    refresh: () => retryReads(context),
    setBoardSettings: (eventId, settings) => setBoardSettings(context, eventId, settings),
    enablePush: pushRegistration.enablePush,
  }
}
