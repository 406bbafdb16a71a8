// Command line of the soak test: npm run test:soak -- [--actions COUNT] [--seed SEED]
import { parseArgs } from 'node:util'
import { parseInput } from '@rigday/domain'
import * as v from 'valibot'
import { runWithoutTriggers } from '../../dev/seed/runWithoutTriggers.js'
import { runScenario } from './runScenario.js'
import { sampleScenario } from './sampleScenario.js'

// The emulator resends a listener's whole result on each change, so many small events run faster than a large one.
const ACTIONS_PER_SCENARIO = 250
const FAULT_NAMES = ['lost', 'duplicated', 'diverged']

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number), v.safeInteger())
const optionsSchema = v.object({ actions: v.pipe(integerSchema, v.minValue(1)), seed: integerSchema })

function readOptions() {
  const options = { actions: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } }
  return parseInput(optionsSchema, parseArgs({ options }).values)
}

function formatCounts(values) {
  const countValue = (value) => values.filter((otherValue) => otherValue === value).length
  return [...new Set(values)]
    .sort()
    .map((value) => `${value}:${countValue(value)}`)
    .join(' ')
}

/** One at a time: the emulator's cost per commit grows with its listeners, so concurrent scenarios are slower. */
async function runScenarios(steps) {
  const results = []
  for (let startIndex = 0; startIndex < steps.length; startIndex += ACTIONS_PER_SCENARIO) {
    const result = await runScenario(steps.slice(startIndex, startIndex + ACTIONS_PER_SCENARIO))
    results.push(result)
    console.log(`${startIndex + result.actions.length} actions after ${Math.round(process.uptime())} s`)
    for (const name of [...FAULT_NAMES, 'reportedErrors']) {
      for (const finding of result[name]) console.log(`${name}:`, finding)
    }
  }
  return results
}

const { actions: actionCount, seed } = readOptions()
console.log(`Running ${actionCount} actions with seed ${seed}`)
// No trigger writes anything that the oracle reads. The short run in the integration suite keeps them.
const results = await runWithoutTriggers(() => runScenarios(sampleScenario({ seed, actionCount })))

const collectValues = (name) => results.flatMap((result) => result[name])
const actions = collectValues('actions')
console.log(`Kinds: ${formatCounts(actions.map(({ kind }) => kind))}`)
console.log(`Outcomes: ${formatCounts(actions.map(({ failureReason }) => failureReason ?? 'sent'))}`)
console.log(['actions', ...FAULT_NAMES].map((name) => `${name}=${collectValues(name).length}`).join(' '))
const hasFindings = [...FAULT_NAMES, 'reportedErrors'].some((name) => collectValues(name).length > 0)
// The SDK's timeouts of interrupted requests would keep the process alive for another minute.
process.exit(hasFindings ? 1 : 0)
