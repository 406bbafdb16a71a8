// Declares every Cloud Function.
import { onDocumentCreated, onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore'
import { applyAction } from './callables/applyAction.js'
import { createCallable } from './callables/createCallable.js'
import { createUploadTarget } from './callables/createUploadTarget.js'
import { getDownloadUrls } from './callables/getDownloadUrls.js'
import { handleChecklistEntryWritten } from './triggers/handleChecklistEntryWritten.js'
import { handleCommentWritten } from './triggers/handleCommentWritten.js'
import { handleFileDeleted } from './triggers/handleFileDeleted.js'
import { handleItemWritten } from './triggers/handleItemWritten.js'
import { handleMembershipCreated } from './triggers/handleMembershipCreated.js'
import { handleNotificationCreated } from './triggers/handleNotificationCreated.js'
import { handleRegistrationWritten } from './triggers/handleRegistrationWritten.js'
import { handleUserWritten } from './triggers/handleUserWritten.js'

/** `services` is `{ objectStore, pushSender }`, and is first read when a function runs. */
export function createFunctions(services, callableOptions = {}) {
  function declareCallable(handleRequest) {
    return createCallable(callableOptions, (request) => handleRequest(request, services))
  }

  /** Events arrive at least once and in any order. Every handler is idempotent, so a failed one is retried. */
  function declareTrigger(onDocumentEvent, document, handleEvent) {
    return onDocumentEvent({ document, retry: true }, (event) => handleEvent(event, services))
  }

  return {
    applyAction: declareCallable(applyAction),
    createUploadTarget: declareCallable(createUploadTarget),
    getDownloadUrls: declareCallable(getDownloadUrls),
    triggers: {
      user: declareTrigger(onDocumentWritten, 'users/{userId}', handleUserWritten),
      membership: declareTrigger(onDocumentCreated, 'memberships/{id}', handleMembershipCreated),
      item: declareTrigger(onDocumentWritten, 'items/{itemId}', handleItemWritten),
      checklist: declareTrigger(onDocumentWritten, 'items/{itemId}/checklist/{id}', handleChecklistEntryWritten),
      comment: declareTrigger(onDocumentWritten, 'items/{itemId}/comments/{commentId}', handleCommentWritten),
      file: declareTrigger(onDocumentDeleted, 'items/{itemId}/files/{fileId}', handleFileDeleted),
      notification: declareTrigger(onDocumentCreated, 'notifications/{id}', handleNotificationCreated),
      registration: declareTrigger(onDocumentWritten, 'deviceRegistrations/{id}', handleRegistrationWritten),
    },
  }
}
