// A short run of the soak model, and proof that its oracle detects each kind of fault.
import { randomUUID } from 'node:crypto'
import { runScenario } from '../../soak/runScenario.js'
import { sampleScenario } from '../../soak/sampleScenario.js'

const SEED = 2027
const TICK_STEP = { phoneIndex: 0, kinds: ['setChecklistEntryDone'], choice: 0, operation: 'none' }

function replaceCall(services, callWith) {
  const { call } = services.functions
  services.functions.call = (name, request) => callWith((fields) => call(name, { ...request, ...fields }))
}

test('every random action is applied once or fails visibly, and every phone converges', async () => {
  const result = await runScenario(sampleScenario({ seed: SEED, actionCount: 120 }))

  expect(result.actions).toHaveLength(120)
  expect(result).toMatchObject({ lost: [], duplicated: [], diverged: [], reportedErrors: [] })
})

test.each([
  [
    'lost',
    'confirms an action without sending it',
    (services) => replaceCall(services, async () => ({ updatedAt: 0 })),
  ],
  [
    'duplicated',
    'sends an action again under a new id',
    (services) => replaceCall(services, (send) => send().then(() => send({ id: randomUUID() }))),
  ],
  [
    'diverged',
    'stores a wrong value',
    ({ database }) => {
      const { subscribe } = database
      database.subscribe = (query, listeners) =>
        subscribe(query, {
          ...listeners,
          onRecords: (records) => listeners.onRecords(records.map((record) => ({ ...record, done: false }))),
        })
    },
  ],
])('the oracle reports %s for a client that %s', async (faultName, description, modifyServices) => {
  const result = await runScenario([TICK_STEP], { roles: ['producer'], modifyServices, convergenceTimeoutMs: 0 })

  expect(result[faultName]).toContainEqual(expect.stringContaining('checklist'))
})
