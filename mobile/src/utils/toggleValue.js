// Multi-select state.

/** Returns a copy of `values` without `value` if it was present, and with it otherwise. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value]
}
