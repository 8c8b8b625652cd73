export const maxNoteLength = 2000;
export const maxReportCommentLength = 500;
export const reportReasons = ['answer', 'question', 'explanation', 'other'];

export const emptyNote = { text: '', isFavourite: false };

/**
 * Applies `changes`, oldest first, to `notes`. The result lists the latest change first, and omits
 * a note with no text that is not a favourite.
 *
 * @param {{questionId: string, text: string, isFavourite: boolean}[]} notes
 * @param {{questionId: string, text?: string, isFavourite?: boolean}[]} changes
 */
export function applyNoteChanges(notes, changes) {
  let result = notes;
  for (const { questionId, text, isFavourite } of changes) {
    const current = result.find((note) => note.questionId === questionId) ?? emptyNote;
    result = [
      { questionId, text: text ?? current.text, isFavourite: isFavourite ?? current.isFavourite },
      ...result.filter((note) => note.questionId !== questionId),
    ];
  }
  return result.filter((note) => note.text || note.isFavourite);
}
