// JSON requests to the development servers.

/** Rejects unless the response has a 2xx status. */
export async function sendJson(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  })
  if (!response.ok) throw new Error(`${method} ${url} returned HTTP ${response.status}`)
}
