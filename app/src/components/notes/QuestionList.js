import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { practiceSize } from '../../domain/questionSelection';
import { useStartPractice } from '../../hooks/useStartPractice';
import { spacing } from '../../styles';
import { SectionHeader } from '../ui';
import { QuestionCard } from './QuestionCard';

/** A virtualised list of `items: [{questionId}]` to practise. Other props go to FlashList. */
export function QuestionList({ title, items, ...listProps }) {
  const { t } = useTranslation('notes');
  const startPractice = useStartPractice();

  function practiseItems(chosenItems) {
    Keyboard.dismiss();
    startPractice({ questionIds: chosenItems.map((item) => item.questionId) });
  }

  const action = {
    label: t(items.length > practiceSize ? 'practiseFirst' : 'practiseAll', { practiceSize }),
    onPress: () => practiseItems(items.slice(0, practiceSize)),
  };
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.questionId}
      renderItem={({ item }) => (
        <QuestionCard item={item} onPractise={() => practiseItems([item])} />
      )}
      ListHeaderComponent={<SectionHeader title={title} action={action} style={styles.heading} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  heading: { paddingVertical: spacing.sm, marginBottom: 2 },
});
