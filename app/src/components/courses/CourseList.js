import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../styles';
import { PullToRefresh } from '../ui';
import { CourseCard } from './CourseCard';

export function CourseList({ courses }) {
  const refresh = useRefresh();
  return (
    <FlashList
      data={courses}
      keyExtractor={(course) => course.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <CourseCard course={item} />
        </View>
      )}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
