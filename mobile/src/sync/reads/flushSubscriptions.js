// Makes every open subscription deliver what the server has committed so far.
import { QUERIES } from '../queries.js'

/** All reads share one ordered stream, and the SDK raises their snapshots together, so any one read achieves this. */
export async function flushSubscriptions({ services, userId }) {
  await services.database.getPage({ ...QUERIES.memberships({ userId }), limit: 1 })
}
