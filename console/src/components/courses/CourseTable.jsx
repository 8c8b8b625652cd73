import { Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSubjectName } from '../../hooks/useSubjectName';
import { ListTable, Panel } from '../ui';
import { CourseCover } from './CourseCover';
import { PublicationBadge } from './PublicationBadge';
import { SessionStateBadge } from './SessionStateBadge';

export function CourseTable({ courses }) {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();
  const getSubjectName = useSubjectName();

  function renderTitle({ id, title, subject, coverUrl, teachers }) {
    const names = [getSubjectName(subject), ...teachers.map((teacher) => teacher.displayName)];
    return (
      <Flex align="center" gap={12}>
        <CourseCover coverUrl={coverUrl} subject={subject} width={80} />
        <Flex vertical>
          <Link to={`/courses/${id}`} style={{ fontWeight: 600 }}>
            {title}
          </Link>
          <Typography.Text type="secondary">{names.join(' · ')}</Typography.Text>
        </Flex>
      </Flex>
    );
  }

  function renderNextSession({ isLive, nextStartAt }) {
    if (isLive) return <SessionStateBadge state="live" />;
    return nextStartAt ? formatDate(nextStartAt, 'dateTime') : '–';
  }

  const columns = [
    { title: t('course'), key: 'title', render: renderTitle },
    { title: t('nextSession'), key: 'nextSession', width: 180, render: renderNextSession },
    { title: t('sessions.title'), dataIndex: 'sessionCount', width: 96, align: 'right' },
    { title: t('roster.title'), dataIndex: 'ownerCount', width: 96, align: 'right' },
    {
      title: t('price'),
      dataIndex: 'priceLabel',
      width: 96,
      align: 'right',
      render: (priceLabel) => priceLabel || t('free'),
    },
    {
      title: t('state'),
      key: 'state',
      width: 130,
      render: (course) => <PublicationBadge course={course} />,
    },
  ];
  return (
    <Panel isFlush>
      <ListTable rows={courses} columns={columns} minWidth={860} />
    </Panel>
  );
}
