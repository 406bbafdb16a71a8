// Generates the steps of a scenario from a seed. Their outcome also depends on network timing.
import * as fc from 'fast-check'
import { PHONE_OPERATIONS } from './phoneOperations.js'
import { USER_ACTIONS } from './userActions.js'

function chooseByWeight(definitionsByName) {
  const entries = Object.entries(definitionsByName)
  return fc.oneof(...entries.map(([name, { weight }]) => ({ arbitrary: fc.constant(name), weight })))
}

// A step is one phone operation and then one action. `phoneIndex` and `choice` are reduced modulo the number of options.
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(),
  operation: chooseByWeight(PHONE_OPERATIONS),
  kinds: fc.array(chooseByWeight(USER_ACTIONS), { minLength: 4, maxLength: 4 }),
  choice: fc.nat(),
})

export function sampleScenario({ seed, actionCount }) {
  return fc.sample(stepArbitrary, { seed, numRuns: actionCount, unbiased: true })
}
