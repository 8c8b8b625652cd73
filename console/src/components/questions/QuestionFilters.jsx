import { Select, Tag } from 'antd';
import { useTranslation } from 'react-i18next';
import { limits, questionTypes } from '../../domain/question';
import { FilterSelect, SearchFilter } from '../ui';
import { ChapterSelect } from './ChapterSelect';
import { stateTones } from './QuestionStateBadges';
import { SubjectFilter } from './SubjectFilter';

/** The yes-or-no filters, which share one select. */
const flagFilters = {
  hasDraft: { name: 'hasDraft', value: 'true' },
  noExplanation: { name: 'hasExplanation', value: 'false' },
  outOfPractice: { name: 'inPracticeBank', value: 'false' },
};

export const questionFilterNames = [
  ...['search', 'subject', 'chapterId', 'type', 'examYear', 'state', 'passageId'],
  ...Object.values(flagFilters).map(({ name }) => name),
];

function listYearOptions() {
  const latestYear = new Date().getFullYear() + 1;
  const length = latestYear - limits.minExamYear + 1;
  return Array.from({ length }, (_, index) => ({ value: String(latestYear - index) }));
}

/** The toolbar of a question list. A filter in `fixedFilters` applies and has no control. */
export function QuestionFilters({ filters, fixedFilters = {} }) {
  const { t } = useTranslation('questions');
  const { values, update } = filters;
  const flagEntries = Object.entries(flagFilters);

  function listOptions(keys, keyPrefix) {
    return keys.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  }

  function renderSelect(name, label, options) {
    if (name in fixedFilters) return null;
    const style = { minWidth: 96 };
    return (
      <FilterSelect filters={filters} name={name} label={label} options={options} style={style} />
    );
  }

  function updateFlags(flags) {
    const changes = flagEntries.map(([flag, { name, value }]) => [
      name,
      flags.includes(flag) ? value : null,
    ]);
    update(Object.fromEntries(changes));
  }

  return (
    <>
      <SearchFilter filters={filters} label={t('searchLabel')} />
      {!fixedFilters.subject && <SubjectFilter filters={filters} />}
      <ChapterSelect
        allowClear
        subjectCode={fixedFilters.subject ?? values.subject}
        value={values.chapterId}
        onChange={(chapterId) => update({ chapterId })}
        style={{ width: 150 }}
      />
      {renderSelect('type', t('type'), listOptions(questionTypes, 'types'))}
      {renderSelect('examYear', t('year'), listYearOptions())}
      {renderSelect('state', t('state'), listOptions(Object.keys(stateTones), 'states'))}
      <Select
        mode="multiple"
        virtual={false}
        showSearch={false}
        aria-label={t('moreFilters')}
        placeholder={t('moreFilters')}
        popupMatchSelectWidth={false}
        options={listOptions(Object.keys(flagFilters), 'flags')}
        value={flagEntries
          .filter(([, { name, value }]) => values[name] === value)
          .map(([flag]) => flag)}
        onChange={updateFlags}
        style={{ minWidth: 96 }}
      />
      {values.passageId && (
        <Tag closable onClose={() => update({ passageId: null })}>
          {t('onePassage')}
        </Tag>
      )}
    </>
  );
}
