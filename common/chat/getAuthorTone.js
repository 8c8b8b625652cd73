const authorTones = ['english', 'specialised', 'politics', 'success', 'warning'];

/** The tone of a message's avatar, which is the same for all messages of a user. */
export function getAuthorTone({ userId, isTeacher }) {
  if (isTeacher) return 'maths';
  return authorTones[userId.charCodeAt(userId.length - 1) % authorTones.length];
}
