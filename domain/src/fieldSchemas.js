// Field rules shared by forms, the server and the importers. Messages of typed fields are shown beside the field.
import * as v from 'valibot'
import { AppError } from './AppError.js'
import { LIMITS } from './limits.js'

const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31)

function limitText(label, limit) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(limit, (issue) => `${label} has ${issue.received} characters. The limit is ${limit}.`),
  )
}

function requireText(label, limit, emptyMessage) {
  return v.pipe(limitText(label, limit), v.nonEmpty(emptyMessage))
}

/** Returns a schema that converts absent or blank text to null. */
function allowBlankText(label, limit) {
  return v.pipe(
    v.nullish(limitText(label, limit), ''),
    v.transform((text) => text || null),
  )
}

function limitUniqueList(entrySchema, label, limit) {
  return v.pipe(
    v.array(entrySchema),
    v.transform((entries) => [...new Set(entries)]),
    v.maxLength(limit, (issue) => `That is ${issue.received} ${label}. The limit is ${limit}.`),
  )
}

/** One segment of a Firestore path or a storage key. Firestore reserves ids of the form `__name__`. */
export const idSchema = v.pipe(
  v.string(),
  v.regex(/^(?!__.*__$)[\w-]{1,128}$/, 'Expected 1 to 128 letters, digits, hyphens or underscores'),
)
export const nonNegativeIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
export const timestampMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_TIMESTAMP_MS))

export const titleSchema = requireText('The title', LIMITS.titleLength, 'Enter a title.')
export const descriptionSchema = allowBlankText('The description', LIMITS.descriptionLength)
export const checklistTextSchema = requireText('The entry', LIMITS.checklistTextLength, 'Enter what needs doing.')
export const commentBodySchema = requireText('The comment', LIMITS.commentLength, 'Enter a comment.')
export const completionNoteSchema = allowBlankText('The note', LIMITS.completionNoteLength)
export const blockedReasonSchema = allowBlankText('The reason', LIMITS.blockedReasonLength)
export const tagSchema = requireText('The tag', LIMITS.tagLength, 'Enter a tag.')
export const tagsSchema = limitUniqueList(tagSchema, 'tags', LIMITS.tagsPerItem)
export const assigneeIdsSchema = limitUniqueList(idSchema, 'assignees', LIMITS.assigneesPerItem)
export const mentionIdsSchema = limitUniqueList(idSchema, 'mentions', LIMITS.mentionsPerComment)

function limitBytes(label, limit) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1, `${label} is empty.`),
    v.maxValue(
      limit,
      (issue) => `${label} is ${Math.ceil(issue.input / 1e5) / 10} MB. The limit is ${limit / 1e6} MB.`,
    ),
  )
}

/** A media type without parameters, so that it is safe as a Content-Type header. */
export const mimeTypeSchema = v.pipe(v.string(), v.regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/, 'Expected type/subtype'))

export const fileInputSchema = v.object({
  id: idSchema,
  name: requireText('The file name', LIMITS.fileNameLength, 'The file has no name.'),
  mimeType: mimeTypeSchema,
  sizeBytes: limitBytes('The file', LIMITS.fileSizeBytes),
  thumbnailSizeBytes: v.nullish(limitBytes('The thumbnail', LIMITS.thumbnailSizeBytes), null),
})

/** Returns the output of `schema` for `input`, or throws `invalid_input` with the first invalid field. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true })
  if (result.success) return result.output

  const [issue] = result.issues
  const field = v.getDotPath(issue) ?? 'input'
  throw new AppError('invalid_input', `Invalid ${field}: ${issue.message}`, { field, fieldMessage: issue.message })
}
