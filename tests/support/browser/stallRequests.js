// Holds a screen in the state that it has while it waits for a local server.

/** Leaves every further request from `page` to `port` unanswered. */
export function stallRequests(page, port) {
  return page.route(
    (url) => Number(url.port) === port,
    () => {},
  )
}
