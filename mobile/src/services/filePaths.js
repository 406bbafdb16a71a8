// Validation of the relative paths that every fileStorage implementation accepts.
const SEGMENT_PATTERN = /^[\w-][\w.-]*$/

/** Throws unless `path` consists of id-like segments, which cannot leave the document directory or need escaping. */
export function assertRelativePath(path) {
  if (!path.split('/').every((segment) => SEGMENT_PATTERN.test(segment))) {
    throw new TypeError(`Each segment of path must match ${SEGMENT_PATTERN}; received ${JSON.stringify(path)}`)
  }
}
