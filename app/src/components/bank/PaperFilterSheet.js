import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../ui';

/** Picks a filter: `{}`, `{pastPapersOnly: true}` or `{examYear}`. `years` is from listExamYears. */
export function PaperFilterSheet({ visible, years, filter, onChange, onClose }) {
  const { t } = useTranslation('bank');
  const describeCount = (count) => t('questionCount', { count });
  const options = [
    { value: 'all', filter: {}, label: t('papers.allQuestions') },
    {
      value: 'past',
      filter: { pastPapersOnly: true },
      label: t('papers.allYears'),
      description: describeCount(years.reduce((sum, year) => sum + year.questionCount, 0)),
    },
    ...years.map(({ examYear, questionCount }) => ({
      value: examYear,
      filter: { examYear },
      label: t('papers.year', { year: examYear }),
      description: describeCount(questionCount),
    })),
  ];
  return (
    <OptionSheet
      visible={visible}
      title={t('papers.title')}
      options={options}
      value={filter.examYear ?? (filter.pastPapersOnly ? 'past' : 'all')}
      onChange={(value) => onChange(options.find((option) => option.value === value).filter)}
      onClose={onClose}
    />
  );
}
