import { PlusOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectDialog } from '../../components/syllabus/SubjectDialog';
import { SubjectTable } from '../../components/syllabus/SubjectTable';
import { PageHeader, Panel, QueryState } from '../../components/ui';
import { useSyllabus } from '../../hooks/useSyllabus';

export function SyllabusScreen() {
  const { t } = useTranslation('syllabus');
  const syllabus = useSyllabus();
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button
      type="primary"
      icon={<PlusOutlined aria-hidden />}
      disabled={!syllabus.data}
      onClick={() => setIsAdding(true)}
    >
      {t('addSubject')}
    </Button>
  );
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} actions={addButton} />
      <QueryState query={syllabus}>
        {({ subjects }) => (
          <Panel isFlush>
            <SubjectTable subjects={subjects} />
            {isAdding && <SubjectDialog subjects={subjects} onClose={() => setIsAdding(false)} />}
          </Panel>
        )}
      </QueryState>
    </>
  );
}
