import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { summarizeCoverage } from '../../domain/syllabus';
import { Badge, Caption, ListTable, SubjectIcon } from '../ui';
import { ReadinessBar } from './ReadinessBar';

export function SubjectTable({ subjects }) {
  const { t, i18n } = useTranslation('syllabus');
  const localizeName = useLocalizedName();
  const rows = subjects.map((subject) => ({
    ...subject,
    coverage: summarizeCoverage(subject.chapters),
  }));

  function renderName({ code, name, variants }) {
    const variantNames = variants.map((variant) => localizeName(variant.name));
    return (
      <Flex align="center" gap={12}>
        <SubjectIcon code={code} />
        <Flex vertical>
          <Link to={code} style={{ fontWeight: 600 }}>
            {localizeName(name)}
          </Link>
          <Caption>{[code, ...variantNames].join(' · ')}</Caption>
        </Flex>
      </Flex>
    );
  }

  function renderCategory(category) {
    return (
      <Badge tone={category === 'public' ? 'primary' : 'specialised'}>
        {t(`categories.${category}`)}
      </Badge>
    );
  }

  const columns = [
    { title: t('subject'), key: 'name', render: renderName },
    { title: t('category'), dataIndex: 'category', render: renderCategory },
    { title: t('syllabusYear'), dataIndex: 'syllabusYear', align: 'right' },
    { title: t('fullMarks'), dataIndex: 'fullMarks', align: 'right' },
    {
      title: t('published'),
      dataIndex: ['coverage', 'publishedCount'],
      align: 'right',
      render: (count) => count.toLocaleString(i18n.language),
    },
    {
      title: t('chapters'),
      dataIndex: 'coverage',
      width: 210,
      render: (coverage) => <ReadinessBar coverage={coverage} />,
    },
  ];
  return <ListTable rowKey="code" columns={columns} rows={rows} minWidth={820} />;
}
