// The handler of each action kind.
import { assignItem } from './assignmentActions.js'
import {
  addChecklistEntry,
  deleteChecklistEntry,
  renameChecklistEntry,
  setChecklistEntryDone,
} from './checklistActions.js'
import { addComment, deleteComment, editComment } from './commentActions.js'
import { addFile, deleteFile } from './fileActions.js'
import { createQuickItem, deleteQuickItem } from './quickItemActions.js'
import { changeStatus, completeItem, reopenItem, setNeedsAttention } from './statusActions.js'

const CHECKLIST_ENTRY = { recordType: 'checklistEntry', subcollection: 'checklist', idField: 'entryId' }
const COMMENT = { recordType: 'comment', subcollection: 'comments', idField: 'commentId' }
const FILE = { recordType: 'file', subcollection: 'files', idField: 'fileId' }

/**
 * `apply(context)` runs after the access, permission and version checks. It adds its writes to `context.transaction`
 * and returns the `type` and `data` of its Activity entry, or null. `target` describes the existing record below the
 * item that the action changes; `apply` receives it as `context.record` and `context.recordReference`.
 */
export const HANDLERS = {
  changeStatus: { apply: changeStatus },
  completeItem: { apply: completeItem },
  reopenItem: { apply: reopenItem },
  assignItem: { apply: assignItem },
  setNeedsAttention: { apply: setNeedsAttention },
  createQuickItem: { apply: createQuickItem, createsItem: true },
  deleteQuickItem: { apply: deleteQuickItem },
  setChecklistEntryDone: { apply: setChecklistEntryDone, target: CHECKLIST_ENTRY },
  addChecklistEntry: { apply: addChecklistEntry },
  renameChecklistEntry: { apply: renameChecklistEntry, target: CHECKLIST_ENTRY },
  deleteChecklistEntry: { apply: deleteChecklistEntry, target: CHECKLIST_ENTRY },
  addComment: { apply: addComment },
  editComment: { apply: editComment, target: COMMENT },
  deleteComment: { apply: deleteComment, target: COMMENT },
  addFile: { apply: addFile },
  deleteFile: { apply: deleteFile, target: FILE },
}
