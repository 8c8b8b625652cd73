import { Button, Modal } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchPassages } from '../../api/questionApi';
import { useLocalFilters } from '../../hooks/useLocalFilters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { RichTextExcerpt } from '../richText/RichTextExcerpt';
import { EmptyState, PagedTable } from '../ui';

export function PassagePicker({ subjectCode, onPick, onClose }) {
  const { t } = useTranslation('questions');
  const filters = useLocalFilters();
  const parameters = { ...filters.parameters, subject: subjectCode };
  const passages = usePagedQuery('passages', fetchPassages, { parameters });

  function pickPassage(passage) {
    onPick(passage);
    onClose();
  }

  const columns = [
    {
      title: t('sections.passage'),
      dataIndex: 'text',
      render: (text) => <RichTextExcerpt text={text} />,
    },
    { title: t('title'), dataIndex: 'questionCount', width: 110 },
    {
      title: t('actions'),
      key: 'actions',
      width: 110,
      render: (passage) => <Button onClick={() => pickPassage(passage)}>{t('passage.use')}</Button>,
    },
  ];
  return (
    <Modal open centered width={860} title={t('passage.pick')} footer={null} onCancel={onClose}>
      <PagedTable
        query={passages}
        filters={filters}
        columns={columns}
        tableLayout="fixed"
        empty={<EmptyState title={t('passage.none')} message={t('passage.noneHint')} />}
      />
    </Modal>
  );
}
