import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { listLeafChapters } from '../../domain/syllabus';
import { Badge, ListTable } from '../ui';
import { ChapterMenu } from './ChapterMenu';
import { GapBadges } from './GapBadges';

const childIndent = 24;

/** Lists `chapters`, which are all or some of the subject's, in syllabus order. */
export function ChapterTable({ subject, chapters, minQuestionCount, onEdit }) {
  const { t, i18n } = useTranslation('syllabus');
  const localizeName = useLocalizedName();
  const leafChapters = listLeafChapters(subject.chapters);
  const formatNumber = (value) => value.toLocaleString(i18n.language);

  function renderName(chapter) {
    const variants = subject.variants.filter(({ code }) => chapter.variants.includes(code));
    return (
      <Flex wrap align="center" gap={6} style={{ paddingLeft: chapter.parentId ? childIndent : 0 }}>
        <Link
          to={`/questions?subject=${subject.code}&chapterId=${chapter.id}`}
          style={{ fontWeight: chapter.parentId ? 400 : 600 }}
        >
          {localizeName(chapter.name)}
        </Link>
        {variants.map(({ code, name }) => (
          <Badge key={code}>{localizeName(name)}</Badge>
        ))}
      </Flex>
    );
  }

  function renderGaps(chapter) {
    return (
      leafChapters.includes(chapter) && (
        <GapBadges chapter={chapter} minQuestionCount={minQuestionCount} />
      )
    );
  }

  const numberColumn = { align: 'right', width: 104, render: formatNumber };
  const columns = [
    { title: t('chapter'), key: 'name', render: renderName },
    {
      ...numberColumn,
      title: t('weight'),
      dataIndex: 'weight',
      render: (weight) => `${formatNumber(weight)}%`,
    },
    { ...numberColumn, title: t('published'), dataIndex: 'publishedCount' },
    { ...numberColumn, title: t('drafts'), dataIndex: 'draftCount' },
    { title: t('status'), key: 'status', width: 240, render: renderGaps },
    {
      title: t('actions'),
      key: 'actions',
      align: 'right',
      width: 88,
      render: (chapter) => <ChapterMenu subject={subject} chapter={chapter} onEdit={onEdit} />,
    },
  ];
  return <ListTable columns={columns} rows={chapters} minWidth={820} />;
}
