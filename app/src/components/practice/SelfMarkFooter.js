import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { PointsPicker } from '../question/PointsPicker';
import { Button, Text } from '../ui';

/** Takes the student's own mark: points for a written answer, right or wrong for a formula. */
export function SelfMarkFooter({ actions }) {
  const { t } = useTranslation('practice');
  const { question, answer, isSaving, setSelfMarkedPoints, submitSelfMark } = actions;
  const { selfMarkedPoints } = answer;

  if (question.type === 'written') {
    return (
      <>
        <PointsPicker
          points={selfMarkedPoints}
          maxPoints={question.points}
          onChange={setSelfMarkedPoints}
        />
        <Button
          label={t('selfMark.save')}
          disabled={selfMarkedPoints === undefined}
          loading={isSaving}
          onPress={() => submitSelfMark({ selfMarkedPoints })}
        />
      </>
    );
  }
  return (
    <>
      <Text color="textMuted" align="center">
        {t('selfMark.prompt')}
      </Text>
      <View style={styles.row}>
        <Button
          label={t('selfMark.wrong')}
          icon="close"
          variant="secondary"
          disabled={isSaving}
          onPress={() => submitSelfMark({ selfMarkedCorrect: false })}
          style={styles.choice}
        />
        <Button
          label={t('selfMark.right')}
          icon="check"
          variant="secondary"
          disabled={isSaving}
          onPress={() => submitSelfMark({ selfMarkedCorrect: true })}
          style={styles.choice}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
});
