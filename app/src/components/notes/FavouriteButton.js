import { useTranslation } from 'react-i18next';

import { useQuestionNotes } from '../../hooks/useQuestionNotes';
import { IconButton, showErrorToast } from '../ui';

export function FavouriteButton({ questionId }) {
  const { t } = useTranslation('notes');
  const { getNote, saveNote } = useQuestionNotes();
  const { isFavourite } = getNote(questionId);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'warning' : 'text'}
      label={t(isFavourite ? 'unfavourite' : 'favourite')}
      onPress={() => saveNote(questionId, { isFavourite: !isFavourite }).catch(showErrorToast)}
    />
  );
}
