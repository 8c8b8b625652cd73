import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestionNotes } from '../../hooks/useQuestionNotes';
import { IconButton } from '../ui';
import { NoteSheet } from './NoteSheet';

/** Opens the note on a question. `variant` goes to IconButton. */
export function NoteButton({ questionId, variant }) {
  const { t } = useTranslation('notes');
  const hasNote = Boolean(useQuestionNotes().getNote(questionId).text);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={hasNote ? 'note-edit' : 'note-edit-outline'}
        variant={variant}
        color={hasNote ? 'primary' : 'text'}
        label={t(hasNote ? 'editNote' : 'addNote')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NoteSheet questionId={questionId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
