// Runs generated steps on several phones in a new event, lets the queues drain, and checks the result.
import assert from 'node:assert/strict'
import { createTestEvent, createTestItem, createTestUser } from '../support/fixtures.js'
import { waitUntil } from '../support/waitUntil.js'
import { openPhone } from '../support/writePath/openPhone.js'
import { checkConvergence } from './checkConvergence.js'
import { checkServer } from './checkServer.js'
import { chooseOption } from './chooseOption.js'
import { createLedger } from './createLedger.js'
import {
  discardFailedAction,
  PHONE_OPERATIONS,
  openAnyItem,
  skipRetryDelays,
  takeFailedActions,
} from './phoneOperations.js'
import { readServerState } from './readServerState.js'
import { createActionInput } from './userActions.js'

const DEFAULT_ROLES = ['producer', 'producer', 'crew_lead', 'vendor']
// Few items, so that phones often change the same one.
const ITEM_COUNT = 4
const DRAIN_TIMEOUT_MS = 60_000

async function createScenarioData(roles, modifyServices) {
  const members = await Promise.all(roles.map(async (role) => ({ role, user: await createTestUser() })))
  const userIds = members.map(({ user }) => user.id)
  const vendorIds = userIds.filter((userId, index) => roles[index] === 'vendor')
  const event = await createTestEvent({ members })
  const createItem = () => createTestItem(event, { assigneeIds: vendorIds, checklist: ['First', 'Second', 'Third'] })
  const [item] = await Promise.all(Array.from({ length: ITEM_COUNT }, createItem))

  const phones = await Promise.all(members.map(({ user }) => openPhone(user, { modifyServices })))
  await Promise.all(phones.map((phone) => phone.openItem(item)))
  return { eventId: event.id, userIds, phones, ledger: createLedger() }
}

/** Returns whether the phone has an item open, after replacing one that was deleted or unassigned. */
async function ensureOpenItem(context) {
  while (!context.phone.getItem()) {
    if (!(await openAnyItem(context))) return false
  }
  return true
}

async function runStep({ eventId, userIds, phones, ledger }, step) {
  const context = { phone: chooseOption(phones, step.phoneIndex), eventId, ledger, choice: step.choice }
  await PHONE_OPERATIONS[step.operation].run(context)
  if (!(await ensureOpenItem(context))) {
    // A vendor can be left without items; the first phone is a producer's.
    context.phone = phones[0]
    await ensureOpenItem(context)
  }

  const { phone } = context
  const input = await createActionInput(phone, step, userIds)
  const { id } = await phone.enqueue(input)
  ledger.recordAction(id, { ...input, userId: phone.user.id })
  if (input.kind === 'createQuickItem') await phone.openItem({ eventId, id: input.itemId })
}

/** Restores the network and discards each refused action, until the queue is empty. */
async function drainQueue(phone, ledger) {
  phone.nextInterceptors.length = 0
  phone.setOnline(true)
  await waitUntil(
    async () => {
      skipRetryDelays(phone)
      for (const action of takeFailedActions({ phone, ledger })) {
        if (action.failure.reason !== 'network') await discardFailedAction({ phone, ledger }, action)
      }
      assert.equal((await phone.readStoredActions()).length, 0)
    },
    { timeoutMs: DRAIN_TIMEOUT_MS },
  )
}

/** Returns the arrays `actions`, `lost`, `duplicated`, `diverged` and `reportedErrors`. */
export async function runScenario(steps, { roles = DEFAULT_ROLES, modifyServices, convergenceTimeoutMs } = {}) {
  const scenario = await createScenarioData(roles, modifyServices)
  const { eventId, phones, ledger } = scenario
  try {
    for (const step of steps) await runStep(scenario, step)
    // The checks below report the actions of a queue that never drains.
    await Promise.allSettled(phones.map((phone) => drainQueue(phone, ledger)))

    const actions = ledger.getActions()
    const serverState = await readServerState(
      eventId,
      actions.map(({ itemId }) => itemId),
    )
    const differences = await Promise.all(
      phones.map((phone, index) => {
        const isReadable = (item) => roles[index] !== 'vendor' || item.assigneeIds.includes(phone.user.id)
        const readableItems = serverState.items.filter(isReadable)
        return checkConvergence(phone, { eventId, readableItems, timeoutMs: convergenceTimeoutMs })
      }),
    )
    const reportedErrors = phones.flatMap((phone) => phone.device.reportedErrors)
    return { actions, ...checkServer(actions, serverState), diverged: differences.flat(), reportedErrors }
  } finally {
    await Promise.all(phones.map((phone) => phone.close()))
  }
}
