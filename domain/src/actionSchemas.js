// Request formats of the callable functions.
import * as v from 'valibot'
import {
  assigneeIdsSchema,
  blockedReasonSchema,
  checklistTextSchema,
  commentBodySchema,
  completionNoteSchema,
  fileInputSchema,
  idSchema,
  mentionIdsSchema,
  nonNegativeIntegerSchema,
  tagsSchema,
  timestampMsSchema,
  titleSchema,
} from './fieldSchemas.js'
import { LIMITS } from './limits.js'
import { isVersionedAction } from './versions.js'

const commentSchema = v.object({ commentId: idSchema, body: commentBodySchema, mentionIds: mentionIdsSchema })

export const quickItemSchema = v.pipe(
  v.object({
    title: titleSchema,
    locationId: v.nullable(idSchema),
    startsAt: v.nullable(timestampMsSchema),
    endsAt: v.nullable(timestampMsSchema),
    assigneeIds: assigneeIdsSchema,
    tags: tagsSchema,
  }),
  v.forward(
    v.partialCheck(
      [['startsAt'], ['endsAt']],
      ({ startsAt, endsAt }) => startsAt === null || endsAt === null || endsAt > startsAt,
      'The end must be after the start.',
    ),
    ['endsAt'],
  ),
)

export const ACTION_PAYLOAD_SCHEMAS = {
  changeStatus: v.object({
    status: v.picklist(['todo', 'in_progress', 'blocked']),
    blockedReason: blockedReasonSchema,
  }),
  completeItem: v.object({ note: completionNoteSchema, file: v.nullable(fileInputSchema) }),
  reopenItem: v.object({}),
  assignItem: v.object({ assigneeIds: assigneeIdsSchema }),
  setNeedsAttention: v.object({ needsAttention: v.boolean() }),
  createQuickItem: quickItemSchema,
  deleteQuickItem: v.object({}),
  setChecklistEntryDone: v.object({ entryId: idSchema, done: v.boolean() }),
  addChecklistEntry: v.object({ entryId: idSchema, text: checklistTextSchema, sortOrder: nonNegativeIntegerSchema }),
  renameChecklistEntry: v.object({ entryId: idSchema, text: checklistTextSchema }),
  deleteChecklistEntry: v.object({ entryId: idSchema }),
  addComment: commentSchema,
  editComment: commentSchema,
  deleteComment: v.object({ commentId: idSchema }),
  addFile: v.object({ file: fileInputSchema }),
  deleteFile: v.object({ fileId: idSchema }),
}

export const ACTION_KINDS = Object.keys(ACTION_PAYLOAD_SCHEMAS)

/** The `applyAction` request. `userId` is the user who queued it; `ageMs` is the time since they did. */
export const actionRequestSchema = v.variant(
  'kind',
  ACTION_KINDS.map((kind) =>
    v.object({
      kind: v.literal(kind),
      id: idSchema,
      userId: idSchema,
      installationId: idSchema,
      eventId: idSchema,
      itemId: idSchema,
      ageMs: nonNegativeIntegerSchema,
      payload: ACTION_PAYLOAD_SCHEMAS[kind],
      ...(isVersionedAction(kind) && { baseVersion: nonNegativeIntegerSchema }),
    }),
  ),
)

export const uploadTargetRequestSchema = v.object({ eventId: idSchema, itemId: idSchema, file: fileInputSchema })

export const downloadUrlsRequestSchema = v.object({
  storageKeys: v.pipe(v.array(v.pipe(v.string(), v.maxLength(1024))), v.maxLength(LIMITS.storageKeysPerRequest)),
})
