import { Button, Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useDateFormat } from '../../hooks/useDateFormat';
import { SessionStateBadge } from '../courses/SessionStateBadge';
import { ListTable, Panel, SubjectIcon } from '../ui';

const pagination = { pageSize: 20, hideOnSinglePage: true, showSizeChanger: false };

function renderTitle({ subject, title, courseTitle }) {
  return (
    <Flex align="center" gap="middle">
      <SubjectIcon code={subject} size={40} />
      <Flex vertical>
        <Typography.Text strong>{title}</Typography.Text>
        <Typography.Text type="secondary">{courseTitle}</Typography.Text>
      </Flex>
    </Flex>
  );
}

export function ClassTable({ sessions }) {
  const { t } = useTranslation('live');
  const formatDate = useDateFormat();
  const navigate = useNavigate();

  function renderAction({ id, title, state }) {
    const label = t(`list.actions.${state}`);
    return (
      <Button
        type={state === 'live' ? 'primary' : 'default'}
        aria-label={`${label}: ${title}`}
        onClick={() => navigate(`/live/${id}`)}
      >
        {label}
      </Button>
    );
  }

  const columns = [
    { title: t('list.class'), key: 'title', render: renderTitle },
    {
      title: t('list.start'),
      dataIndex: 'startAt',
      width: 200,
      render: (startAt) => formatDate(startAt, 'dateTime'),
    },
    {
      title: t('list.length'),
      dataIndex: 'durationMin',
      width: 120,
      render: (minutes) => t('list.minutes', { minutes }),
    },
    {
      title: t('state'),
      dataIndex: 'state',
      width: 150,
      render: (state) => <SessionStateBadge state={state} />,
    },
    { title: t('actions'), key: 'action', width: 190, align: 'end', render: renderAction },
  ];
  return (
    <Panel isFlush>
      <ListTable rows={sessions} columns={columns} pagination={pagination} minWidth={860} />
    </Panel>
  );
}
