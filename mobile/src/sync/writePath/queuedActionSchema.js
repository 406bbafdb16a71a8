// The format of a queued action, checked when it is created and when it is read from storage.
import {
  ACTION_PAYLOAD_SCHEMAS,
  fileInputSchema,
  idSchema,
  isVersionedAction,
  nonNegativeIntegerSchema,
  PREFERENCE_KEY_BY_NOTIFICATION_TYPE,
  timestampMsSchema,
} from '@rigday/domain'
import * as v from 'valibot'
import { isEventAction } from '../../store/queuedActions.js'

const checklistCountsSchema = v.object({
  checklistDoneCount: nonNegativeIntegerSchema,
  checklistTotalCount: nonNegativeIntegerSchema,
})
const stagedFileSchema = v.object({
  ...fileInputSchema.entries,
  path: v.string(),
  thumbnailPath: v.nullish(v.string(), null),
})

export const PAYLOAD_SCHEMAS = {
  ...ACTION_PAYLOAD_SCHEMAS,
  completeItem: v.object({ ...ACTION_PAYLOAD_SCHEMAS.completeItem.entries, file: v.nullable(stagedFileSchema) }),
  addFile: v.object({ file: stagedFileSchema }),
  markNotificationRead: v.object({ notificationId: v.string() }),
  markAllNotificationsRead: v.object({ latestCreatedAt: timestampMsSchema }),
  setNotificationPreference: v.object({
    key: v.picklist(Object.values(PREFERENCE_KEY_BY_NOTIFICATION_TYPE)),
    isEnabled: v.boolean(),
  }),
  clearMustChangePassword: v.object({}),
}

function createActionSchema([kind, payloadSchema]) {
  const scopeIdSchema = isEventAction({ kind }) ? idSchema : v.null()
  const isChecklistAction = 'entryId' in payloadSchema.entries
  return v.object({
    kind: v.literal(kind),
    id: idSchema,
    sequence: nonNegativeIntegerSchema,
    userId: idSchema,
    eventId: scopeIdSchema,
    itemId: scopeIdSchema,
    payload: payloadSchema,
    ...(isVersionedAction(kind) && { baseVersion: nonNegativeIntegerSchema }),
    createdAt: v.number(),

    attempts: nonNegativeIntegerSchema,
    lastFailedAt: v.nullable(v.number()),
    failure: v.nullable(v.object({ reason: v.string(), details: v.looseObject({}) })),

    userName: v.nullable(v.string()),
    itemTitle: v.nullable(v.string()),
    recordLabel: v.nullable(v.string()),
    ...(isChecklistAction && {
      checklistCounts: v.object({ before: checklistCountsSchema, after: checklistCountsSchema }),
    }),
  })
}

export const queuedActionSchema = v.variant('kind', Object.entries(PAYLOAD_SCHEMAS).map(createActionSchema))
