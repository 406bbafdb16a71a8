// Drafts across restarts, users and storage failures.
import { completeItem } from '../../../../tests/support/writePath/actionInputs.js'
import { createWritePathHarness, USER_ID } from '../../../../tests/support/writePath/createWritePathHarness.js'
import { selectDraft, selectDrafts } from '../../store/draftsSlice.js'

const COMMENT_KEY = 'comment:item-1'
const COMPLETION_KEY = 'completion:item-1'

test('the last of several overlapping writes survives a restart', async () => {
  const phone = await createWritePathHarness()

  await Promise.all(['C', 'Ch', 'Che'].map((text) => phone.drafts.setDraft(COMMENT_KEY, { text })))

  expect((await phone.restart()).select(selectDraft, COMMENT_KEY)).toEqual({ text: 'Che' })
})

test('a draft that is cleared during its write stays cleared after a restart', async () => {
  const phone = await createWritePathHarness()

  await Promise.all([phone.drafts.setDraft(COMMENT_KEY, { text: 'Check' }), phone.drafts.clearDraft(COMMENT_KEY)])

  expect((await phone.restart()).select(selectDrafts)).toEqual({})
})

test('another user has none of the drafts', async () => {
  const phone = await createWritePathHarness()
  await phone.drafts.setDraft(COMMENT_KEY, { text: 'Check' })

  const otherUserPhone = await phone.restart({ userId: 'user-2' })

  expect(otherUserPhone.select(selectDrafts)).toEqual({})
})

test('a full disk is reported and the draft stays on screen', async () => {
  const phone = await createWritePathHarness()
  phone.device.keyValueStorage.setFull(true)

  await expect(phone.drafts.setDraft(COMMENT_KEY, { text: 'Check' })).rejects.toMatchObject({ reason: 'storage_full' })

  expect(phone.select(selectDraft, COMMENT_KEY)).toEqual({ text: 'Check' })
})

test('an unreadable draft is reported and the others load', async () => {
  const phone = await createWritePathHarness()
  await phone.drafts.setDraft(COMMENT_KEY, { text: 'Check' })
  await phone.device.keyValueStorage.setItem(`drafts:${USER_ID}:${COMPLETION_KEY}`, '{')

  const restartedPhone = await phone.restart()

  expect(restartedPhone.select(selectDrafts)).toEqual({ [COMMENT_KEY]: { text: 'Check' } })
  expect(phone.device.reportedErrors).toHaveLength(1)
})

test('a photo that was queued just before a kill is no longer a draft', async () => {
  const phone = await createWritePathHarness()
  const file = await phone.stagePhoto()
  await phone.drafts.setDraft(COMPLETION_KEY, { file })
  await phone.enqueue(completeItem(file))

  const restartedPhone = await phone.restart()

  expect(restartedPhone.select(selectDrafts)).toEqual({})
  expect(await phone.listStagedFileIds()).toEqual([file.id])
})
