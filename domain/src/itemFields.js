// Initial field values of an item, shared by every writer and by the phone's optimistic state.
export const EMPTY_COMPLETION_FIELDS = {
  completedAt: null,
  completedBy: null,
  completionNote: null,
  completionPhotoFileId: null,
  completionThumbnailKey: null,
}

export const NEW_ITEM_FIELDS = {
  ...EMPTY_COMPLETION_FIELDS,
  description: null,
  status: 'todo',
  blockedReason: null,
  needsAttention: false,
  hasBeenCompleted: false,
  checklistDoneCount: 0,
  checklistTotalCount: 0,
  version: 1,
}
