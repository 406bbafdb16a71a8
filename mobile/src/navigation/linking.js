// The deep-link table, such as rigday://events/{eventId}/items/{itemId}/comments.
import { getStateFromPath, StackActions } from '@react-navigation/native'
import { idSchema } from '@rigday/domain'
import * as v from 'valibot'
import { ITEM_SECTIONS } from '../sync/reads/resultDefinitions.js'
import { getBackStack } from './backStack.js'

const PATHS_BY_SCREEN = {
  EventList: '',
  Board: 'events/:eventId',
  ItemDetail: 'events/:eventId/items/:itemId/:tab?',
  NotificationList: 'notifications',
  Profile: 'profile',
  UnsentChanges: 'unsent-changes',
}

const paramsSchema = v.optional(
  v.object({
    eventId: v.optional(idSchema),
    itemId: v.optional(idSchema),
    tab: v.optional(v.picklist(ITEM_SECTIONS)),
  }),
)

/** Returns the stack that `path` opens at launch, or undefined when `path` is empty, unknown or has an invalid id. */
function getLaunchState(path, config) {
  const route = getStateFromPath(path, config)?.routes.at(-1)
  const paramsResult = v.safeParse(paramsSchema, route?.params)
  if (!route || route.name === 'EventList' || !paramsResult.success) return undefined

  return { routes: getBackStack([{ name: 'EventList' }], { name: route.name, params: paramsResult.output }) }
}

/** Returns the action for a link that arrives while the app runs. The default action would close the open screens. */
function getPushAction(state) {
  const { name, params } = state.routes.at(-1)
  return StackActions.push(name, params)
}

export const linking = {
  prefixes: ['rigday://'],
  config: { screens: PATHS_BY_SCREEN },
  getStateFromPath: getLaunchState,
  getActionFromState: getPushAction,
}
