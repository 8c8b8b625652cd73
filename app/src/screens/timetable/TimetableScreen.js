import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { TimetableWeek } from '../../components/timetable/TimetableWeek';
import { Button, EmptyState, ErrorState, Header, Screen, SkeletonList } from '../../components/ui';
import { toCalendarDate } from '../../domain/calendarDate';
import { useNow } from '../../hooks/useNow';
import { useOwnedSessions } from '../../hooks/useOwnedSessions';
import { useRefresh } from '../../hooks/useRefresh';
import { emptyReminderList, useReminders } from '../../hooks/useReminders';
import { spacing } from '../../styles';

export function TimetableScreen({ navigation }) {
  const { t } = useTranslation('timetable');
  const refresh = useRefresh();
  const sessionsQuery = useOwnedSessions();
  const remindersQuery = useReminders();
  const now = useNow();
  const [pickedDate, setPickedDate] = useState(null);
  const sessions = sessionsQuery.data;

  function renderContent() {
    if (sessionsQuery.isLoading || remindersQuery.isLoading) return <SkeletonList count={5} />;
    if (sessionsQuery.isError) {
      return <ErrorState title={t('loadFailed')} error={sessionsQuery.error} onRetry={refresh} />;
    }
    if (sessions.length === 0) {
      const openCourses = () => navigation.popTo('Tabs', { screen: 'Courses' });
      return (
        <EmptyState
          icon="timetable"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openCourses }}
        />
      );
    }
    return (
      <TimetableWeek
        sessions={sessions}
        list={remindersQuery.data ?? emptyReminderList}
        now={now}
        selectedDate={pickedDate ?? toCalendarDate(now)}
        onSelect={setPickedDate}
      />
    );
  }

  const todayButton = sessions?.length > 0 && (
    <Button
      variant="text"
      size="small"
      label={t('today')}
      onPress={() => setPickedDate(null)}
      style={styles.today}
    />
  );
  return (
    <Screen header={<Header title={t('title')} trailing={todayButton} />} onRefresh={refresh}>
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  today: { marginRight: spacing.md },
});
