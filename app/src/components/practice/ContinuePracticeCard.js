import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useResumablePractice } from '../../hooks/useResumablePractice';
import { useStudentSubjects } from '../../hooks/useStudentSubjects';
import { spacing } from '../../styles';
import { Card, Icon, IconCircle, Text } from '../ui';

/** Offers the unfinished practice, and renders nothing when there is none. */
export function ContinuePracticeCard() {
  const { t } = useTranslation('practice');
  const practice = useResumablePractice();
  const subjects = useStudentSubjects().data;
  const localizeName = useLocalizedName();
  if (!practice) return null;

  const subjectName = localizeName(subjects?.find(({ code }) => code === practice.subject)?.label);
  const title = t(practice.isRedo ? 'continueRedo' : 'continuePractice');
  const { answeredCount, questionCount } = practice;
  const progress = t('answeredOf', { answeredCount, questionCount });
  const details = [subjectName, progress].filter(Boolean).join(' · ');
  return (
    <Card aria-label={`${title}, ${details}`} onPress={practice.resume} style={styles.card}>
      <IconCircle icon="play" />
      <View style={styles.text}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
