// The injected faults, navigation and reviews of failures that occur between two actions.
import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'
import { selectItems } from '../../mobile/src/store/optimisticSelectors.js'
import { selectUnsentActions, selectUnsentCounts } from '../../mobile/src/store/queueSelectors.js'
import { selectIsOnline } from '../../mobile/src/store/storedSelectors.js'
import { waitUntil } from '../support/waitUntil.js'
import { dropReply, dropRequest } from '../support/writePath/openPhone.js'
import { chooseOption } from './chooseOption.js'

const MAX_PAUSE_MS = 100

async function duplicateRequest(request, sendRequest) {
  const [reply] = await Promise.all([sendRequest(request), sendRequest(request)])
  return reply
}

/** Returns the failed actions, which the caller goes on to retry or discard. */
export function takeFailedActions({ phone, ledger }) {
  const actions = phone.select(selectUnsentActions)
  const failedActions = actions.filter((action) => action.failure)
  const isOnFailedItem = (action) => failedActions.some(({ itemId }) => itemId === action.itemId)
  ledger.recordReview(actions.filter(isOnFailedItem).map(({ id }) => id))
  return failedActions
}

/** Returns whether the phone's board has an item to open. */
export async function openAnyItem({ phone, eventId, choice }) {
  const item = chooseOption(phone.select(selectItems, eventId), choice)
  if (item) await phone.openItem(item)
  return item !== undefined
}

export async function discardFailedAction({ phone, ledger }, action) {
  ledger.recordDiscard(action.id, action.failure.reason)
  await phone.getSession().queue.discardAction(action.id)
}

/** Does what a user does on the Unsent changes screen. */
async function reviewFailures({ phone, ledger, choice }) {
  const { queue } = phone.getSession()
  for (const action of takeFailedActions({ phone, ledger })) {
    const { reason, details } = action.failure
    if (action.kind === 'completeItem' && details.status === 'done') {
      ledger.recordConversionToFile(action.id)
      await queue.addConflictPhotoToFiles(action.id)
    } else if (reason === 'network' || (reason === 'version_conflict' && chooseOption([true, true, false], choice))) {
      await queue.retryAction(action.id)
    } else {
      await discardFailedAction({ phone, ledger }, action)
    }
  }
}

/** A foreground ends every retry delay, so that a scenario never waits for one. */
export function skipRetryDelays(phone) {
  const isWaiting = phone.select(selectUnsentActions).some((action) => action.lastFailedAt !== null)
  if (isWaiting) phone.device.appState.setActive(true)
}

/** Keeps the steps from outrunning the server, which would leave every action based on the first version. */
function waitForOutcome({ phone }) {
  return waitUntil(() => {
    skipRetryDelays(phone)
    const { pendingCount, failedCount } = phone.select(selectUnsentCounts)
    assert.ok(!phone.select(selectIsOnline) || pendingCount === 0 || failedCount > 0, 'The queue is stuck')
  })
}

export const PHONE_OPERATIONS = {
  none: { weight: 20, run: () => {} },
  waitForOutcome: { weight: 15, run: waitForOutcome },
  pause: { weight: 10, run: ({ choice }) => sleep(choice % MAX_PAUSE_MS) },
  openAnyItem: { weight: 12, run: openAnyItem },
  reviewFailures: { weight: 15, run: reviewFailures },
  disconnect: { weight: 3, run: ({ phone }) => phone.setOnline(false) },
  reconnect: { weight: 10, run: ({ phone }) => phone.setOnline(true) },
  foreground: { weight: 5, run: ({ phone }) => phone.device.appState.setActive(true) },
  restart: { weight: 2, run: ({ phone }) => phone.restart() },
  dropRequest: { weight: 4, run: ({ phone }) => phone.nextInterceptors.push(dropRequest) },
  dropReply: { weight: 6, run: ({ phone }) => phone.nextInterceptors.push(dropReply) },
  duplicateRequest: { weight: 3, run: ({ phone }) => phone.nextInterceptors.push(duplicateRequest) },
}
