// Tests the stack that results from opening a screen from outside the app.
import { getBackStack } from './backStack.js'

const eventList = { name: 'EventList' }
const unsentChanges = { name: 'UnsentChanges' }
const summitBoard = { name: 'Board', params: { eventId: 'summit' } }
const galaBoard = { name: 'Board', params: { eventId: 'gala' } }
const quickItem = { name: 'QuickItem', params: { eventId: 'summit' } }
const trussDetail = { name: 'ItemDetail', params: { eventId: 'summit', itemId: 'truss' } }
const chairsDetail = { name: 'ItemDetail', params: { eventId: 'summit', itemId: 'chairs' } }
const trussCompletion = { name: 'CompleteItem', params: trussDetail.params }

function withTab(route, tab) {
  return { ...route, params: { ...route.params, tab } }
}

test.each([
  ['a board from Event List', [eventList], summitBoard, [summitBoard]],
  ['an item above its board', [eventList], trussDetail, [summitBoard, trussDetail]],
  ['an item without repeating its open board', [eventList, summitBoard], trussDetail, [trussDetail]],
  ['an item above another item', [eventList, summitBoard, chairsDetail], trussDetail, [trussDetail]],
  ['an item of another event above its own board', [eventList, galaBoard], trussDetail, [summitBoard, trussDetail]],
  ['an item above an open form', [eventList, summitBoard, quickItem], trussDetail, [trussDetail]],
  ['a completion above its item and board', [eventList], trussCompletion, [summitBoard, trussDetail, trussCompletion]],
  ['a screen that has no parent', [eventList, summitBoard], unsentChanges, [unsentChanges]],
])('opens %s and keeps every open screen', (_description, routes, targetRoute, expectedAddedRoutes) => {
  expect(getBackStack(routes, targetRoute)).toEqual([...routes, ...expectedAddedRoutes])
})

test.each([
  ['selects the requested tab', withTab(trussDetail, 'comments'), 'comments'],
  ['keeps the selected tab when none is requested', trussDetail, 'files'],
])('reuses the item on top and %s', (_description, targetRoute, expectedTab) => {
  const mountedDetail = { ...withTab(trussDetail, 'files'), key: 'ItemDetail-1' }

  const routes = getBackStack([eventList, summitBoard, mountedDetail], targetRoute)

  expect(routes).toEqual([eventList, summitBoard, withTab(mountedDetail, expectedTab)])
})
