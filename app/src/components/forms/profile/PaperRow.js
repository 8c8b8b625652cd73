import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { getSubjectAppearance, spacing } from '../../../styles';
import { IconButton, IconCircle, ListRow, SegmentedControl } from '../../ui';

export function PaperRow({ paper, subject, tier, onChange, onRemove }) {
  const { t } = useTranslation('profile');
  const localizeName = useLocalizedName();
  const name = localizeName(subject.name);
  const { fullMarks, targetScores, variants } = subject;

  return (
    <View>
      <ListRow
        title={name}
        subtitle={
          tier
            ? t('target.targetScore', { score: targetScores[tier], fullMarks })
            : t('marks', { fullMarks })
        }
        leading={<IconCircle {...getSubjectAppearance(subject.code)} />}
        trailing={
          <IconButton
            icon="close"
            size={20}
            color="textMuted"
            label={t('target.removePaper', { name })}
            onPress={onRemove}
            style={styles.remove}
          />
        }
      />
      {variants.length > 0 && (
        <SegmentedControl
          label={t('target.variant', { name })}
          options={variants.map((variant) => ({
            value: variant.code,
            label: localizeName(variant.name),
          }))}
          value={paper.variant}
          onChange={(variant) => onChange({ ...paper, variant })}
          style={styles.variants}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.sm },
  variants: { marginBottom: spacing.md },
});
