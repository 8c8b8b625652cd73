import { FormOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Flex } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useCourseHomework } from '../../hooks/useHomework';
import { Badge, Caption, EmptyState, ListTable, Panel, QueryState } from '../ui';
import { SetHomeworkDialog } from './SetHomeworkDialog';

export function HomeworkPanel({ course, sessions }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const query = useCourseHomework(course.id);
  const [isSetting, setIsSetting] = useState(false);
  const usableSessions = sessions.filter(({ state }) => state !== 'cancelled');
  const hasSession = usableSessions.length > 0;

  const columns = [
    {
      title: t('title'),
      key: 'title',
      render: ({ id, title, sessionTitle, questionCount }) => (
        <Flex vertical align="start">
          <Link to={`/homework/${id}`} style={{ fontWeight: 600 }}>
            {title}
          </Link>
          <Caption>{`${sessionTitle} · ${t('questionCount', { count: questionCount })}`}</Caption>
        </Flex>
      ),
    },
    {
      title: t('due'),
      dataIndex: 'dueAt',
      width: 200,
      render: (dueAt) => formatDate(dueAt, 'dateTime'),
    },
    {
      title: t('handedIn'),
      key: 'submitted',
      width: 130,
      render: (row) => `${row.submittedCount} / ${row.studentCount}`,
    },
    {
      title: t('average'),
      key: 'average',
      width: 140,
      render: (row) => (row.averageScore === undefined ? '–' : t('averageOf', row)),
    },
    {
      title: t('marking'),
      dataIndex: 'unmarkedCount',
      width: 140,
      render: (count) =>
        count > 0 ? <Badge tone="warning">{t('unmarkedCount', { count })}</Badge> : '–',
    },
  ];

  const renderList = (items) => (
    <Panel
      isFlush
      title={t('title')}
      description={t('description')}
      actions={
        <Button
          icon={<PlusOutlined aria-hidden />}
          disabled={!hasSession}
          onClick={() => setIsSetting(true)}
        >
          {t('set.title')}
        </Button>
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon={<FormOutlined />}
          title={t('none')}
          message={t(hasSession ? 'noneHint' : 'noSessionHint')}
        />
      ) : (
        <ListTable rows={items} columns={columns} minWidth={820} />
      )}
      {isSetting && (
        <SetHomeworkDialog
          course={course}
          sessions={usableSessions}
          onClose={() => setIsSetting(false)}
        />
      )}
    </Panel>
  );
  return <QueryState query={query}>{renderList}</QueryState>;
}
