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
  const [draftText, setDraftText] = useState(null);
  const text = (draftText ?? savedText).trim();
  const hasEdits = text !== savedText;
  return (
    <DraftSheet
      title={t(savedText ? 'editNote' : 'addNote')}
      submitLabel={t(hasEdits && !text ? 'deleteNote' : 'common:save')}
      canSubmit={hasEdits}
      hasEdits={hasEdits}
      onSubmit={() => saveNote(questionId, { text })}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label={t('myNote')}
        hint={t('noteHint')}
        placeholder={t('notePlaceholder')}
        maxLength={maxNoteLength}
        value={draftText ?? savedText}
        onChangeText={setDraftText}
      />
    </DraftSheet>
  );
}
