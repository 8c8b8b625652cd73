import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { HomeworkCard } from '../../components/homework/HomeworkCard';
import { HomeworkFallback } from '../../components/homework/HomeworkFallback';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { EmptyState, Header, PullToRefresh, Screen, SegmentedControl } from '../../components/ui';
import { splitHomework } from '../../domain/homework';
import { useHomeworkList } from '../../hooks/useHomeworkList';
import { spacing } from '../../styles';

/** The homework of every owned course. */
export function HomeworkListScreen({ navigation }) {
  const { t } = useTranslation('homework');
  const query = useHomeworkList();
  const [view, setView] = useState('open');
  const listByView = splitHomework(query.data ?? []);

  function renderEmpty() {
    if (!query.data) return <HomeworkFallback query={query} />;
    const key = query.data.length === 0 ? 'none' : view;
    const browseAction = {
      label: t('browse'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Courses' }),
    };
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={t(`empty.${key}.title`)}
        message={t(`empty.${key}.message`)}
        action={key === 'none' ? browseAction : undefined}
      />
    );
  }

  return (
    <Screen scrollable={false} header={<Header title={t('title')} />}>
      <FlatList
        data={listByView[view]}
        renderItem={({ item }) => <HomeworkCard homework={item} showsCourse />}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <SegmentedControl
              label={t('title')}
              options={Object.keys(listByView).map((value) => ({
                value,
                label: t(`view.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
        }
        ListEmptyComponent={renderEmpty()}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
