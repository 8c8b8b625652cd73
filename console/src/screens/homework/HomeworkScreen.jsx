import {
  CheckOutlined,
  ClockCircleOutlined,
  EditOutlined,
  TrophyOutlined,
} from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { HomeworkActions } from '../../components/homework/HomeworkActions';
import { MissedQuestions } from '../../components/homework/MissedQuestions';
import { StudentTable } from '../../components/homework/StudentTable';
import { PageHeader, QueryState, StatCard, StatGrid } from '../../components/ui';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useHomework } from '../../hooks/useHomework';

/** The class's results of one homework. */
export function HomeworkScreen() {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const query = useHomework(useParams().homeworkId);

  function renderResults({ homework, questions }) {
    const { title, sessionTitle, courseId, courseTitle, dueAt, submittedCount, studentCount } =
      homework;
    const listPath = `/courses/${courseId}?tab=homework`;
    return (
      <>
        <PageHeader
          title={title}
          parent={{ to: listPath, label: courseTitle }}
          description={`${sessionTitle} · ${t('dueAt', { time: formatDate(dueAt, 'dateTime') })}`}
          actions={<HomeworkActions homework={homework} listPath={listPath} />}
        />
        <StatGrid>
          <StatCard
            icon={<CheckOutlined />}
            tone="success"
            label={t('handedIn')}
            value={`${submittedCount} / ${studentCount}`}
          />
          <StatCard
            icon={<ClockCircleOutlined />}
            tone="warning"
            label={t('states.late')}
            value={homework.lateCount}
          />
          <StatCard
            icon={<EditOutlined />}
            tone="primary"
            label={t('toMark')}
            value={homework.unmarkedCount}
          />
          <StatCard
            icon={<TrophyOutlined />}
            tone="maths"
            label={t('average')}
            value={homework.averageScore === undefined ? '–' : t('averageOf', homework)}
          />
        </StatGrid>
        <StudentTable homework={homework} />
        <MissedQuestions subject={homework.subject} questions={questions} />
      </>
    );
  }

  return (
    <>
      {!query.data && (
        <PageHeader title={t('title')} parent={{ to: '/courses', label: t('courses:title') }} />
      )}
      <QueryState query={query}>{renderResults}</QueryState>
    </>
  );
}
