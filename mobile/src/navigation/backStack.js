// Computes the stack that shows a screen requested from outside the app: by a push, a link or a recovered photo.
const PARENT_ROUTE_GETTERS = {
  ItemDetail: ({ eventId }) => ({ name: 'Board', params: { eventId } }),
  CompleteItem: ({ eventId, itemId }) => ({ name: 'ItemDetail', params: { eventId, itemId } }),
}

function isSameScreen(route, otherRoute) {
  return (
    route.name === otherRoute.name &&
    route.params?.eventId === otherRoute.params?.eventId &&
    route.params?.itemId === otherRoute.params?.itemId
  )
}

function appendWithParents(routes, route) {
  const parentRoute = PARENT_ROUTE_GETTERS[route.name]?.(route.params)
  const isParentMissing = parentRoute && !routes.some((openRoute) => isSameScreen(openRoute, parentRoute))
  return [...(isParentMissing ? appendWithParents(routes, parentRoute) : routes), route]
}

/**
 * Returns `routes` with `targetRoute` on top, above those of its parent screens that are not open yet. No route is
 * removed, because any open screen may hold typed text.
 */
export function getBackStack(routes, targetRoute) {
  const topRoute = routes.at(-1)
  if (!isSameScreen(topRoute, targetRoute)) return appendWithParents(routes, targetRoute)

  return [...routes.slice(0, -1), { ...topRoute, params: { ...topRoute.params, ...targetRoute.params } }]
}
