import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildPaper, maxPaperCount, replacePaper } from '../../../domain/profileForm';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { Button, Field, ListCard, OptionSheet } from '../../ui';
import { PaperRow } from './PaperRow';

/** The student's papers, which can be added, removed and switched to another variant. */
export function PaperList({ subjects, tier }) {
  const { t } = useTranslation('profile');
  const localizeName = useLocalizedName();
  const { field, fieldState } = useController({ name: 'papers' });
  const [isAdding, setIsAdding] = useState(false);

  const papers = field.value;
  const findSubject = (code) => subjects.find((subject) => subject.code === code);
  const otherSubjects = subjects.filter(
    ({ code }) => !papers.some((paper) => paper.subject === code),
  );

  function addPaper(subjectCode) {
    const variant = findSubject(subjectCode).variants[0]?.code;
    field.onChange([...papers, buildPaper(subjectCode, variant)]);
  }

  return (
    <>
      <Field
        label={t('target.papers')}
        hint={t('target.papersHint')}
        error={fieldState.error && t(`errors.${fieldState.error.message}`)}
      >
        {papers.length > 0 && (
          <ListCard>
            {papers.map((paper) => (
              <PaperRow
                key={paper.subject}
                paper={paper}
                subject={findSubject(paper.subject)}
                tier={tier}
                onChange={(changedPaper) => field.onChange(replacePaper(papers, changedPaper))}
                onRemove={() => field.onChange(papers.filter((other) => other !== paper))}
              />
            ))}
          </ListCard>
        )}
      </Field>
      {papers.length < maxPaperCount && otherSubjects.length > 0 && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('target.addPaper')}
          onPress={() => setIsAdding(true)}
        />
      )}
      <OptionSheet
        visible={isAdding}
        title={t('target.addPaper')}
        options={otherSubjects.map((subject) => ({
          value: subject.code,
          label: localizeName(subject.name),
          description: t('marks', { fullMarks: subject.fullMarks }),
        }))}
        onChange={addPaper}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
