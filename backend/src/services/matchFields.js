// Builds every query of the backend. Equality filters without an order need no composite index.

/** Returns a query for the documents of `collection` whose fields equal those of `filters`. */
export function matchFields(collection, filters) {
  return Object.entries(filters).reduce((query, [field, value]) => query.where(field, '==', value), collection)
}
