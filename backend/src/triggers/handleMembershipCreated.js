// Completes a new membership with the user's profile, and notifies the user.
import { getFirestore } from 'firebase-admin/firestore'
import { describeEventAssignment } from '../notifications/notificationContent.js'
import { notifyMembers } from '../notifications/notifyMembers.js'
import { getEventReference, getMembershipReference, toRecord } from '../services/documents.js'
import { copyProfile } from './copyProfile.js'

export async function handleMembershipCreated({ id: causeId, data: snapshot }) {
  const { eventId, userId } = snapshot.data()
  const membershipReference = getMembershipReference(eventId, userId)
  await copyProfile(userId, [membershipReference])

  const [member, event] = (await getFirestore().getAll(membershipReference, getEventReference(eventId))).map(toRecord)
  if (!member || !event) return
  await notifyMembers([member], { causeId, content: describeEventAssignment({ event, role: member.role }) })
}
