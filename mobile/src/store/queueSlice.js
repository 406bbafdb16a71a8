// The signed-in user's unsent actions, and the confirmed actions that stored records do not include yet.
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

// Without a sortComparer, the adapter keeps insertion order, which is the order of the queue.
const actionsAdapter = createEntityAdapter()

const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    unsent: actionsAdapter.getInitialState(),
    confirmed: actionsAdapter.getInitialState(),
    uploadProgressByActionId: {},
  },
  reducers: {
    actionsQueued(state, { payload: actions }) {
      actionsAdapter.addMany(state.unsent, actions)
    },
    actionsReplaced(state, { payload: actions }) {
      actionsAdapter.setMany(state.unsent, actions)
    },
    actionsDiscarded(state, { payload: actionIds }) {
      actionsAdapter.removeMany(state.unsent, actionIds)
    },
    actionConfirmed(state, { payload: { action, reply } }) {
      actionsAdapter.removeOne(state.unsent, action.id)
      actionsAdapter.addOne(state.confirmed, { ...action, failure: null, reply })
    },
    confirmedActionsRemoved(state, { payload: actionIds }) {
      actionsAdapter.removeMany(state.confirmed, actionIds)
    },
    uploadProgressed(state, { payload: { actionId, fraction } }) {
      state.uploadProgressByActionId[actionId] = fraction
    },
    uploadEnded(state, { payload: actionId }) {
      delete state.uploadProgressByActionId[actionId]
    },
  },
})

export const queueReducer = queueSlice.reducer
export const {
  actionsQueued,
  actionsReplaced,
  actionsDiscarded,
  actionConfirmed,
  confirmedActionsRemoved,
  uploadProgressed,
  uploadEnded,
} = queueSlice.actions

export const { selectAll: selectQueuedActions, selectById: selectQueuedAction } = actionsAdapter.getSelectors(
  (state) => state.queue.unsent,
)
export const { selectAll: selectConfirmedActions } = actionsAdapter.getSelectors((state) => state.queue.confirmed)
