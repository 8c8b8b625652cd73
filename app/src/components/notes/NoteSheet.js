import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { maxNoteLength } from '../../domain/questionNotes';
import { useQuestionNotes } from '../../hooks/useQuestionNotes';
import { TextField } from '../ui';
import { DraftSheet } from './DraftSheet';

/** Edits the note on a question. Saving empty text deletes the note. */
export function NoteSheet({ questionId, onClose }) {
  const { t } = useTranslation('notes');
  const { getNote, saveNote } = useQuestionNotes();
  const savedText = getNote(questionId).text;
  // The first keystroke fixes `baseText`, because a sync may change `savedText` during the edit.
  const [draft, setDraft] = useState(null);
  const { baseText, typedText } = draft ?? { baseText: savedText, typedText: savedText };
  const text = typedText.trim();
  const hasEdits = text !== baseText;
  // A note merged from two devices may exceed the limit, and `maxLength` would truncate it.
  const isTooLong = text.length > maxNoteLength;
  return (
    <DraftSheet
      title={t(savedText ? 'editNote' : 'addNote')}
      submitLabel={t(hasEdits && !text ? 'deleteNote' : 'common:save')}
      canSubmit={hasEdits && !isTooLong}
      hasEdits={hasEdits}
      onSubmit={() => saveNote(questionId, { text, baseText })}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label={t('myNote')}
        hint={t('noteHint')}
        placeholder={t('notePlaceholder')}
        error={isTooLong && t('noteTooLong', { maxNoteLength })}
        value={typedText}
        onChangeText={(value) => setDraft({ baseText, typedText: value })}
      />
    </DraftSheet>
  );
}
