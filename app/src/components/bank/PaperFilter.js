import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button } from '../ui';
import { PaperFilterSheet } from './PaperFilterSheet';

/** Limits the bank to past papers. The props are those of PaperFilterSheet. */
export function PaperFilter({ years, filter, onChange }) {
  const { t } = useTranslation('bank');
  const [isOpen, setIsOpen] = useState(false);
  const isActive = Boolean(filter.examYear || filter.pastPapersOnly);
  const activeLabel = t(filter.examYear ? 'papers.year' : 'papers.allYears', {
    year: filter.examYear,
  });
  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant={isActive ? 'primary' : 'secondary'}
        icon="filter-outline"
        label={isActive ? activeLabel : t('papers.title')}
        onPress={() => setIsOpen(true)}
      />
      {isActive && (
        <Button
          size="small"
          variant="text"
          label={t('papers.clear')}
          onPress={() => onChange({})}
        />
      )}
      <PaperFilterSheet
        visible={isOpen}
        years={years}
        filter={filter}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: -spacing.xs },
});
