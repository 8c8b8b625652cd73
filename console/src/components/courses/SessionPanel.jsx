import { CalendarOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { localTimeZone } from '../../domain/timeZone';
import { useDateFormat } from '../../hooks/useDateFormat';
import { EmptyState, ListTable, Panel } from '../ui';
import { SeriesDialog } from './SeriesDialog';
import { SessionActions } from './SessionActions';
import { SessionStateBadge } from './SessionStateBadge';

function renderTitle({ id, title, state }) {
  if (state === 'cancelled')
    return (
      <Typography.Text strong delete>
        {title}
      </Typography.Text>
    );
  return (
    <Link to={`/live/${id}`} style={{ fontWeight: 600 }}>
      {title}
    </Link>
  );
}

export function SessionPanel({ course, sessions }) {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();
  const [isAdding, setIsAdding] = useState(false);
  const columns = [
    {
      title: t('titleLabel'),
      key: 'title',
      render: renderTitle,
    },
    {
      title: t('sessions.start'),
      dataIndex: 'startAt',
      width: 200,
      render: (startAt) => formatDate(startAt, 'dateTime'),
    },
    {
      title: t('sessions.duration'),
      dataIndex: 'durationMin',
      width: 110,
      render: (minutes) => `${minutes} ${t('sessions.minutes')}`,
    },
    {
      title: t('state'),
      dataIndex: 'state',
      width: 140,
      render: (state) => <SessionStateBadge state={state} />,
    },
    {
      title: t('actions'),
      key: 'actions',
      align: 'right',
      width: 88,
      render: (session) => <SessionActions session={session} />,
    },
  ];
  return (
    <Panel
      isFlush
      title={t('sessions.count', { count: course.sessionCount })}
      description={t('sessions.timeZone', { timeZone: localTimeZone })}
      actions={
        <Button icon={<PlusOutlined aria-hidden />} onClick={() => setIsAdding(true)}>
          {t('series.title')}
        </Button>
      }
    >
      {sessions.length === 0 ? (
        <EmptyState
          icon={<CalendarOutlined />}
          title={t('sessions.none')}
          message={t('sessions.noneHint')}
        />
      ) : (
        <ListTable rows={sessions} columns={columns} />
      )}
      {isAdding && <SeriesDialog courseId={course.id} onClose={() => setIsAdding(false)} />}
    </Panel>
  );
}
