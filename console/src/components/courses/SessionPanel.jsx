import { CalendarOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Table, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { EmptyState, Panel } from '../ui';
import { SeriesDialog, timeZone } from './SeriesDialog';
import { SessionActions } from './SessionActions';
import { SessionStateBadge } from './SessionStateBadge';

export function SessionPanel({ course, sessions }) {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();
  const [isAdding, setIsAdding] = useState(false);
  const columns = [
    {
      title: t('titleLabel'),
      key: 'title',
      render: ({ title, state }) => (
        <Typography.Text strong delete={state === 'cancelled'}>
          {title}
        </Typography.Text>
      ),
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
      render: (session) => <SessionActions session={session} />,
    },
  ];
  return (
    <Panel
      isFlush
      title={t('sessions.count', { count: course.sessionCount })}
      description={t('sessions.timeZone', { timeZone })}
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
        <Table
          rowKey="id"
          dataSource={sessions}
          columns={columns}
          pagination={false}
          scroll={{ x: 720 }}
        />
      )}
      {isAdding && <SeriesDialog courseId={course.id} onClose={() => setIsAdding(false)} />}
    </Panel>
  );
}
