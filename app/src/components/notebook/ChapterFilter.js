import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countByChapter } from '../../domain/notebook';
import { useNotebookSubjects } from '../../hooks/useNotebookSubjects';
import { useQuestionCaption } from '../../hooks/useQuestionCaption';
import { Button, OptionSheet } from '../ui';

export const allChapters = 'all';

/** Chooses `allChapters` or the id of a chapter that has one of `items`. */
export function ChapterFilter({ items, value, onChange }) {
  const { t } = useTranslation('notebook');
  const getCaption = useQuestionCaption();
  const subjectOrder = useNotebookSubjects().map(({ code }) => code);
  const [isOpen, setIsOpen] = useState(false);
  const chapterRows = countByChapter(items, subjectOrder);
  const options = [
    { value: allChapters, label: t('allChapters'), count: items.length },
    ...chapterRows.map((row) => ({ ...row, value: row.chapter, label: getCaption(row) })),
  ].map((option) => ({ ...option, description: t('notes:questionCount', option) }));
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="filter-variant"
        label={label}
        aria-label={`${t('chapterFilter')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <OptionSheet
        visible={isOpen}
        title={t('chapterFilter')}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
