import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizedName } from '../../hooks/useLocalizedName';
import { spacing } from '../../styles';
import { Chip } from '../ui';

export function SubjectChips({ subjects, selectedCode, onSelect }) {
  const { t } = useTranslation('bank');
  const localizeName = useLocalizedName();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('subject')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {subjects.map(({ code, label }) => (
        <Chip
          key={code}
          label={localizeName(label)}
          selected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
