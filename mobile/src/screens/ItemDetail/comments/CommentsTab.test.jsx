// Tests writing, mentioning, editing, deleting and paging comments.
import { screen } from '@testing-library/react-native'
import { buildMembershipDocument, EVENT_ID, NOW_MS } from '../../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl } from '../../../../../tests/support/native/renderApp.js'
import { enterText, ITEM_PATH, renderItemDetail } from '../../../../../tests/support/native/renderItemDetail.js'

const SECOND_DIEGO = {
  [`memberships/${EVENT_ID}_diego2`]: buildMembershipDocument({ id: 'diego2', displayName: 'Diego Ruiz' }, 'team'),
}
const OWN_COMMENT = {
  authorId: 'maya',
  authorName: 'Maya Okafor',
  body: '@Diego Ruiz go',
  mentionIds: ['diego2'],
  createdAt: NOW_MS,
}

const renderComments = (options) => renderItemDetail({ tab: 'comments', documents: SECOND_DIEGO, ...options })
const renderOwnComment = (options) => renderComments({ records: { 'comments/own': OWN_COMMENT }, ...options })
const getFieldText = () => screen.getByLabelText('Comment').props.value

/** The first comment mounts the list, which updates once more on the next frame. */
async function pressToSend(buttonName) {
  await pressControl(buttonName)
  await applyAndFlush()
}

async function postComment(text) {
  await enterText('Comment', text)
  await pressToSend('Send comment')
}

async function chooseCommentOption(label) {
  await pressControl(/^Options for your comment/)
  await pressControl(label)
}

test('a comment written offline shows as pending and empties the field', async () => {
  const { goOffline } = await renderComments()
  await goOffline()

  await postComment('Signed off.')

  expect(screen.getByText('Signed off.')).toBeOnTheScreen()
  expect(screen.getByText('You · 10:42 AM · Pending')).toBeOnTheScreen()
  expect(getFieldText()).toBe('')
})

test('a comment that is too long names the limit and stays in the field', async () => {
  await renderComments()

  await postComment('x'.repeat(2001))

  expect(screen.getByRole('alert')).toHaveTextContent('The comment has 2001 characters. The limit is 2000.')
  expect(getFieldText()).toHaveLength(2001)
})

test('a comment that the phone cannot store says so and stays in the field', async () => {
  const { device } = await renderComments()
  device.keyValueStorage.setFull(true)

  await postComment('Signed off.')

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/)
  expect(getFieldText()).toBe('Signed off.')
})

describe('mentions', () => {
  test('a suggestion completes the name and stores the id of that member', async () => {
    const { getRequests } = await renderComments()

    await enterText('Comment', 'Ask @Die')
    await pressControl('Mention Diego Ruiz, Team')
    await postComment(`${getFieldText()}first`)

    expect(getRequests()).toMatchObject([{ payload: { body: 'Ask @Diego Ruiz first', mentionIds: ['diego2'] } }])
  })

  test('a shared name that was typed in full is sent only after a choice', async () => {
    const { getRequests } = await renderComments()
    await postComment('@Diego Ruiz and @Theo Brandt')
    expect(screen.getByText('Which Diego Ruiz do you mean?')).toBeOnTheScreen()
    expect(getRequests()).toEqual([])

    await pressToSend('Mention Diego Ruiz, Crew lead')

    expect(getRequests()).toMatchObject([{ payload: { mentionIds: ['diego', 'theo'] } }])
  })

  test('a vendor who is not on the item is listed as unavailable', async () => {
    await renderComments({ item: { assigneeIds: [] } })

    await enterText('Comment', '@D')

    expect(screen.getByRole('button', { name: 'Mention Dana Kim, Vendor, not on this item' })).toBeDisabled()
  })

  test('typing the name of that vendor notifies nobody and tells the author', async () => {
    const { getRequests } = await renderComments({ item: { assigneeIds: [] } })

    await postComment('@Dana Kim check rigging')

    expect(getRequests()).toMatchObject([{ payload: { mentionIds: [] } }])
    expect(screen.getByText('Dana Kim cannot see this item and will not be told.')).toBeOnTheScreen()
  })

  test('a draft keeps its text and its chosen member across a restart', async () => {
    const { getRequests, restartApp } = await renderComments()
    await enterText('Comment', '@Die')
    await pressControl('Mention Diego Ruiz, Team')

    await restartApp()
    await pressToSend('Send comment')

    expect(getRequests()).toMatchObject([{ payload: { body: '@Diego Ruiz', mentionIds: ['diego2'] } }])
  })
})

describe('the author', () => {
  test('edits a comment, which keeps its mention', async () => {
    const { getRequests } = await renderOwnComment()

    await chooseCommentOption('Edit comment')
    await enterText('Comment', 'Now @Diego Ruiz go')
    await pressControl('Save comment')

    expect(getRequests()).toMatchObject([
      { kind: 'editComment', payload: { commentId: 'own', body: 'Now @Diego Ruiz go', mentionIds: ['diego2'] } },
    ])
    expect(screen.getByText(/· edited/)).toBeOnTheScreen()
  })

  test('gets a half-written comment back after cancelling an edit', async () => {
    await renderOwnComment()
    await enterText('Comment', 'Half written')

    await chooseCommentOption('Edit comment')
    await pressControl('Cancel')

    expect(getFieldText()).toBe('Half written')
  })

  test('is asked before a changed edit is discarded', async () => {
    const { device } = await renderOwnComment()
    await chooseCommentOption('Edit comment')
    await enterText('Comment', 'Stop')

    device.dialogs.setAnswer(false)
    await pressControl('Cancel')

    expect(getFieldText()).toBe('Stop')
  })

  test('deletes a comment', async () => {
    const { getRequests } = await renderOwnComment()

    await chooseCommentOption('Delete comment')

    expect(getRequests()).toMatchObject([{ kind: 'deleteComment', payload: { commentId: 'own' } }])
    expect(screen.getByText('This comment was deleted.')).toBeOnTheScreen()
  })
})

test('another member has no menu on the comment', async () => {
  await renderOwnComment({ role: 'crew_lead' })

  expect(await screen.findByText('@Diego Ruiz go')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull()
})

test('a long thread opens at its newest comment and offers "Show earlier" until all are loaded', async () => {
  const comments = Array.from({ length: 60 }, (_, index) => [
    `comments/c${index}`,
    { ...OWN_COMMENT, body: `Note ${index}`, createdAt: NOW_MS + index },
  ])
  await renderComments({ records: Object.fromEntries(comments) })
  expect(await screen.findByText('Note 59')).toBeOnTheScreen()

  await pressControl('Show earlier')

  expect(screen.queryByRole('button', { name: 'Show earlier' })).toBeNull()
})

test('a half-written comment can still be copied after the item is deleted', async () => {
  const { backend } = await renderComments()
  await enterText('Comment', 'Half written')

  await applyAndFlush(() => backend.deleteDocument(ITEM_PATH))

  expect(screen.getByText('Half written')).toHaveProp('selectable', true)
})
