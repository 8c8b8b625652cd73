import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPaperName, levels } from '../../../domain/profileForm';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { getSubjectAppearance, spacing, useIsLargeText } from '../../../styles';
import { Badge, Card, IconCircle, ListRow, SegmentedControl } from '../../ui';

export function LevelCard({ paper, subject, onChange }) {
  const { t } = useTranslation('profile');
  const name = useLocalizedName()(getPaperName(subject, paper.variant));
  const appearance = getSubjectAppearance(subject.code);

  const isLargeText = useIsLargeText();
  const levelName = t(`levels.${paper.level}`);
  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={t('marks', { fullMarks: subject.fullMarks })}
        leading={<IconCircle {...appearance} />}
        value={isLargeText ? levelName : undefined}
        trailing={
          !isLargeText && <Badge tone={appearance.tone} label={levelName} style={styles.badge} />
        }
      />
      <SegmentedControl
        label={t('level.group', { name })}
        tone={appearance.tone}
        options={levels.map((level) => ({
          value: level,
          label: String(level),
          accessibilityLabel: t('level.option', { level, name: t(`levels.${level}`) }),
        }))}
        value={paper.level}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  badge: { alignSelf: 'center' },
});
