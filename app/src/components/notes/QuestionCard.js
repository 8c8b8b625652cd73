import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNotebookQuestion } from '../../hooks/useNotebookQuestion';
import { useQuestionCaption } from '../../hooks/useQuestionCaption';
import { spacing } from '../../styles';
import { QuestionPreview } from '../notebook/QuestionPreview';
import { Button, Card, Divider, Text } from '../ui';
import { FavouriteButton } from './FavouriteButton';
import { NoteButton } from './NoteButton';
import { NoteText } from './NoteText';

/** A question with its note and star. `item` is `{questionId, version?}`. */
export function QuestionCard({ item, onPractise }) {
  const { t } = useTranslation('notes');
  const question = useNotebookQuestion(item);
  const getCaption = useQuestionCaption();
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        {question && (
          <Text variant="caption" color="textMuted">
            {getCaption(question)}
          </Text>
        )}
        <QuestionPreview item={item} missingText={t('questionMissing')} />
        <NoteText questionId={item.questionId} numberOfLines={4} />
      </View>
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          icon="play"
          label={t('practise')}
          disabled={!question}
          onPress={onPractise}
          style={styles.practise}
        />
        <NoteButton key={item.questionId} questionId={item.questionId} />
        <FavouriteButton questionId={item.questionId} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: 14, paddingBottom: 2 },
  content: { gap: spacing.sm, paddingBottom: 10 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  practise: { marginRight: 'auto' },
});
