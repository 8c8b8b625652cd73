import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { getSubjectAppearance } from '../../styles';
import { IconCircle, ListCard, ListRow, Text } from '../ui';

/** A session's title, its time and the way to its course. */
export function SessionSummary({ session, course }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const { getTimeRange } = useSessionLabels();
  const duration = t('plan:minutes', { minutes: session.durationMin });
  return (
    <>
      <Text role="heading" variant="figure">
        {session.title}
      </Text>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="calendar-clock-outline" />}
          title={formatDate(session.startAt, 'weekdayDate')}
          subtitle={`${getTimeRange(session)} · ${duration}`}
        />
        <ListRow
          leading={<IconCircle {...getSubjectAppearance(session.subject)} />}
          title={session.courseTitle}
          subtitle={course?.teachers.map(({ displayName }) => displayName).join(t('nameSeparator'))}
          onPress={() =>
            navigation.navigate('Course', { courseId: session.courseId }, { pop: true })
          }
        />
      </ListCard>
    </>
  );
}
