// Evaluates the queries of mobile/src/sync/queries.js on records in memory.
const OPERATORS = {
  '==': (actual, operand) => actual === operand,
  '>': (actual, operand) => actual > operand,
  '<': (actual, operand) => actual < operand,
  'array-contains': (actual, operand) => actual?.includes(operand) ?? false,
}

const getCollectionPath = (documentPath) => documentPath.slice(0, documentPath.lastIndexOf('/'))
const compareValues = (left, right) => Number(left > right) - Number(left < right)

/** Returns the matching records of `recordsByPath`, in Firestore's order, that follow the record `cursor`. */
export function runQuery(recordsByPath, query, cursor = null) {
  if (query.documentPath) return [recordsByPath.get(query.documentPath)].filter(Boolean)

  const [orderField, direction] = query.orderBy ?? ['id', 'asc']
  const sign = direction === 'desc' ? -1 : 1
  const compareRecords = (left, right) =>
    sign * (compareValues(left[orderField], right[orderField]) || compareValues(left.id, right.id))
  const matchesFilters = (record) =>
    (query.where ?? []).every(([field, operator, operand]) => OPERATORS[operator](record[field], operand))

  return [...recordsByPath]
    .filter(([path]) => getCollectionPath(path) === query.collectionPath)
    .map(([, record]) => record)
    .filter((record) => orderField in record && matchesFilters(record))
    .filter((record) => !cursor || compareRecords(record, cursor) > 0)
    .sort(compareRecords)
    .slice(0, query.limit)
}
