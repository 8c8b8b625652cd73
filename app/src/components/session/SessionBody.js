import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshCourses } from '../../hooks/useRefreshCourses';
import { spacing } from '../../styles';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PullToRefresh } from '../ui';

/** The scrolling column under the player. */
export function SessionBody({ children }) {
  const refreshCourses = useRefreshCourses();
  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={refreshCourses} />}
      contentContainerStyle={styles.content}
    >
      <OfflineBanner />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
