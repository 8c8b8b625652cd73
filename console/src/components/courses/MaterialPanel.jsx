import { FileTextOutlined } from '@ant-design/icons';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Badge, EmptyState, ListTable, Panel } from '../ui';
import { MaterialMenu } from './MaterialMenu';
import { MaterialUpload } from './MaterialUpload';

export function MaterialPanel({ course, sessions, materials }) {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();

  function getSessionTitle(sessionId) {
    return sessions.find(({ id }) => id === sessionId)?.title ?? t('materials.wholeCourse');
  }

  const columns = [
    { title: t('titleLabel'), dataIndex: 'title', render: (title) => <strong>{title}</strong> },
    {
      title: t('materials.format'),
      dataIndex: 'extension',
      width: 100,
      render: (extension) => <Badge>{extension.toUpperCase()}</Badge>,
    },
    { title: t('materials.target'), dataIndex: 'sessionId', render: getSessionTitle },
    {
      title: t('materials.added'),
      dataIndex: 'createdAt',
      width: 180,
      render: (createdAt) => formatDate(createdAt, 'fullDate'),
    },
    {
      title: t('actions'),
      key: 'actions',
      align: 'right',
      width: 88,
      render: (material) => <MaterialMenu material={material} />,
    },
  ];
  return (
    <Flex vertical gap="middle">
      <Panel isFlush>
        {materials.length === 0 ? (
          <EmptyState
            icon={<FileTextOutlined />}
            title={t('materials.none')}
            message={t('materials.noneHint')}
          />
        ) : (
          <ListTable rows={materials} columns={columns} />
        )}
      </Panel>
      <MaterialUpload courseId={course.id} sessions={sessions} />
    </Flex>
  );
}
