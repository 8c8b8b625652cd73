import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocalizedName } from '../../hooks/useLocalizedName';
import { spacing } from '../../styles';
import { Chip } from '../ui';

/** A row that scrolls sideways, or with `wraps` continues on the next line. */
export function SubjectChips({ subjects, selectedCode, onSelect, wraps = false }) {
  const { t } = useTranslation('bank');
  const localizeName = useLocalizedName();
  const chips = subjects.map(({ code, label }) => (
    <Chip
      key={code}
      label={localizeName(label)}
      selected={code === selectedCode}
      onPress={() => onSelect(code)}
    />
  ));

  if (wraps) {
    return (
      <View role="radiogroup" aria-label={t('subject')} style={styles.wrappingChips}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('subject')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrappingChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
