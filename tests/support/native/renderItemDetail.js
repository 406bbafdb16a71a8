// Opens Item Detail for one item, and plays the server's part.
import { AppError } from '@rigday/domain'
import { fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { buildItemDocument, EVENT_ID, NOW_MS } from './documents.js'
import { applyAndFlush, renderApp } from './renderApp.js'

export const ITEM_ID = 'truss'
export const ITEM_PATH = `items/${ITEM_ID}`

/**
 * Takes the options of `renderApp`. The item is in progress at version 3 and assigned to the vendor, unless `item`
 * says otherwise. `records` maps paths below the item, such as 'checklist/motors', to documents.
 */
export async function renderItemDetail({ item, records = {}, tab, documents, windowHeight = 844, ...options } = {}) {
  Dimensions.set({ window: { width: 390, height: windowHeight, scale: 3, fontScale: 1 } })
  const itemDocument = buildItemDocument({ status: 'in_progress', version: 3, assigneeIds: ['dana'], ...item })
  const recordDocuments = Object.entries(records).map(([path, document]) => [`${ITEM_PATH}/${path}`, document])
  const app = await renderApp({
    route: { name: 'ItemDetail', params: { eventId: EVENT_ID, itemId: ITEM_ID, tab } },
    documents: { [ITEM_PATH]: itemDocument, ...Object.fromEntries(recordDocuments), ...documents },
    ...options,
  })
  const { backend, device } = app
  await screen.findByRole('tab', { name: 'Checklist' })

  return {
    ...app,
    getRequests: () => backend.calls.map((call) => call.request),
    confirmRequest: () => applyAndFlush(() => backend.calls.at(-1).resolve({ updatedAt: NOW_MS + 1 })),
    refuseRequest: (reason, details) =>
      applyAndFlush(() => backend.calls.at(-1).reject(new AppError(reason, 'Refused by the test', details))),
    /** Stores version 4 of the item, as a teammate's change does. */
    changeItem: (fields) =>
      applyAndFlush(() =>
        backend.setDocument(ITEM_PATH, { ...itemDocument, version: 4, updatedAt: NOW_MS + 2, ...fields }),
      ),
    goOffline: () =>
      applyAndFlush(() => {
        backend.setReachable(false)
        device.network.setState({ isOnline: false })
      }),
  }
}

/** Replaces the text of the field that has `label`, and moves its cursor to the end. */
export function enterText(label, text) {
  const selection = { start: text.length, end: text.length }
  return applyAndFlush(() => {
    fireEvent.changeText(screen.getByLabelText(label), text)
    fireEvent(screen.getByLabelText(label), 'selectionChange', { nativeEvent: { selection } })
  })
}
