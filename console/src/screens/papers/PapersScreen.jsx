import { PlusOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPaperDialog } from '../../components/papers/NewPaperDialog';
import { PaperTable } from '../../components/papers/PaperTable';
import { PageHeader } from '../../components/ui';

export function PapersScreen() {
  const { t } = useTranslation('papers');
  const [isCreating, setIsCreating] = useState(false);
  const createButton = (
    <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setIsCreating(true)}>
      {t('create.title')}
    </Button>
  );
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} actions={createButton} />
      <PaperTable createButton={createButton} />
      {isCreating && <NewPaperDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
