// Validates and converts command-line values.
import { idSchema, LIMITS } from '@rigday/domain'
import { InvalidArgumentError } from 'commander'
import iconv from 'iconv-lite'
import { DateTime, IANAZone } from 'luxon'
import * as v from 'valibot'
import { emailSchema } from '../imports/readMemberSheet.js'

function createParser(schema) {
  return (text) => {
    const result = v.safeParse(schema, text)
    if (!result.success) throw new InvalidArgumentError(result.issues[0].message)
    return result.output
  }
}

export const parseId = createParser(idSchema)
export const parseEmail = createParser(emailSchema)
export const parseEncoding = createParser(v.custom(iconv.encodingExists, 'Expected an encoding such as windows-1250.'))
export const parseName = createParser(
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => text.length > 0 && text.length <= LIMITS.titleLength,
      `Expected 1 to ${LIMITS.titleLength} characters.`,
    ),
  ),
)

/** Returns a calendar date: a DateTime at midnight UTC. */
export function parseCalendarDate(text) {
  const date = DateTime.fromFormat(text, 'yyyy-MM-dd', { zone: 'utc' })
  if (!date.isValid) throw new InvalidArgumentError('Expected a date such as 2027-03-20.')
  return date
}

/** Refuses abbreviations: Intl accepts "EST" and "BST", but reads them as Panama and Bangladesh. */
export function parseTimeZone(text) {
  if (!/\/|^UTC$/i.test(text) || !IANAZone.isValidZone(text)) {
    throw new InvalidArgumentError('Expected an IANA time zone such as America/Chicago.')
  }
  return text
}

/** Returns a parser that adds one FIELD=HEADER value to the previous ones. */
export function createColumnParser(fields) {
  return (text, headersByField) => {
    const [, field, header] = /^([^=]*)=(.*)$/s.exec(text) ?? []
    if (!fields.includes(field)) {
      throw new InvalidArgumentError(`Expected FIELD=HEADER, where FIELD is one of ${fields.join(', ')}.`)
    }
    return { ...headersByField, [field]: header }
  }
}
