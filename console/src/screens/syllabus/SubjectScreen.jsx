import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { ChapterPanel } from '../../components/syllabus/ChapterPanel';
import { PresetPanel } from '../../components/syllabus/PresetPanel';
import { SubjectDialog } from '../../components/syllabus/SubjectDialog';
import { SubjectSummary } from '../../components/syllabus/SubjectSummary';
import { SyllabusYearDialog } from '../../components/syllabus/SyllabusYearDialog';
import { Badge, PageHeader, QueryState } from '../../components/ui';
import { useSyllabus } from '../../hooks/useSyllabus';
import { UnavailablePageScreen } from '../error/UnavailablePageScreen';

export function SubjectScreen() {
  const { t } = useTranslation('syllabus');
  const { code } = useParams();
  const localizeName = useLocalizedName();
  const syllabus = useSyllabus();
  const [openDialog, setOpenDialog] = useState(null);
  const parentLink = { to: '/syllabus', label: t('title') };
  const closeDialog = () => setOpenDialog(null);

  function renderSubject({ subjects, presets, minQuestionCount }) {
    const subject = subjects.find((candidate) => candidate.code === code);
    if (!subject) return <UnavailablePageScreen reason="notFound" />;
    const variantNames = subject.variants.map(({ name }) => localizeName(name));
    return (
      <>
        <PageHeader
          parent={parentLink}
          title={localizeName(subject.name)}
          badge={<Badge tone="primary">{t('yearBadge', { year: subject.syllabusYear })}</Badge>}
          description={[t(`categories.${subject.category}`), ...variantNames].join(' · ')}
          actions={
            <>
              <Button onClick={() => setOpenDialog('year')}>{t('year.title')}</Button>
              <Button onClick={() => setOpenDialog('subject')}>{t('editSubject')}</Button>
            </>
          }
        />
        <SubjectSummary subject={subject} />
        {subject.category === 'specialised' && (
          <PresetPanel
            subject={subject}
            subjects={subjects}
            presets={presets.filter((preset) => preset.specialSubject === code)}
          />
        )}
        <ChapterPanel subject={subject} minQuestionCount={minQuestionCount} />
        {openDialog === 'subject' && <SubjectDialog subject={subject} onClose={closeDialog} />}
        {openDialog === 'year' && <SyllabusYearDialog subject={subject} onClose={closeDialog} />}
      </>
    );
  }

  return (
    <>
      {!syllabus.data && <PageHeader title={t('subject')} parent={parentLink} />}
      <QueryState query={syllabus}>{renderSubject}</QueryState>
    </>
  );
}
