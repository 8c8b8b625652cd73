import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuestionNotes } from '../../hooks/useQuestionNotes';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Text } from '../ui';

/** The user's note on a question; empty when there is none. */
export function NoteText({ questionId, numberOfLines }) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  const { text } = useQuestionNotes().getNote(questionId);
  if (!text) return null;
  return (
    <View style={styles.note}>
      <Text variant="badge" color="warningText">
        {t('myNote')}
      </Text>
      <Text numberOfLines={numberOfLines}>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.warningSoft,
  },
}));
