import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupBySubject } from '../../domain/notebook';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useNotebookSubjects } from '../../hooks/useNotebookSubjects';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../styles';
import { PullToRefresh, SectionHeader } from '../ui';
import { NotebookCard } from './NotebookCard';

/** A virtualised list of `items` under one heading per subject. `onRedo` receives a list. */
export function NotebookList({ items, header, emptyState, onRedo, onToggleMastered, onDelete }) {
  const { t } = useTranslation('notebook');
  const localizeName = useLocalizedName();
  const refresh = useRefresh();
  const subjects = useNotebookSubjects();
  const subjectOrder = subjects.map(({ code }) => code);
  const rows = groupBySubject(items, subjectOrder).flatMap((group) => [
    { key: group.subject, group },
    ...group.items.map((item) => ({ key: item.questionId, item })),
  ]);

  function renderHeading(group) {
    const subject = subjects.find(({ code }) => code === group.subject);
    const name = subject ? localizeName(subject.label ?? subject.shortName) : group.subject;
    const action = {
      label: t('redoAll'),
      'aria-label': t('redoSubject', { name }),
      onPress: () => onRedo(group.items),
    };
    return (
      <SectionHeader
        title={`${name} · ${group.items.length}`}
        action={action}
        style={styles.heading}
      />
    );
  }

  function renderRow({ item: { group, item } }) {
    if (group) return renderHeading(group);
    return (
      <NotebookCard
        item={item}
        onRedo={() => onRedo([item])}
        onToggleMastered={() => onToggleMastered(item)}
        onDelete={() => onDelete(item)}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.group ? 'heading' : 'card')}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { paddingVertical: spacing.sm, marginBottom: 2 },
});
