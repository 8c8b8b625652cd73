import { Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useSubjects } from '../../hooks/useSubjects';
import { RichTextExcerpt } from '../richText/RichTextExcerpt';

/** The start of a stem over its subject and chapter. With `to`, the stem is a link. */
export function QuestionSummary({ subjectCode, content, to }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const { search } = useLocation();
  const subject = useSubjects().data?.find(({ code }) => code === subjectCode);
  const chapter = subject?.chapters.find(({ id }) => id === content.chapterId);
  const details = [
    localizeName(subject?.shortName),
    localizeName(chapter?.name),
    content.passage && t('preview.position', { number: content.passageIndex ?? 1 }),
    !content.explanation && t('flags.noExplanation'),
  ];
  const excerpt = <RichTextExcerpt text={content.stem || t('untitled')} />;
  return (
    <Flex vertical gap={2}>
      {to ? (
        <Link to={to} state={{ listSearch: search }} style={{ color: 'inherit', fontWeight: 500 }}>
          {excerpt}
        </Link>
      ) : (
        excerpt
      )}
      <Typography.Text type="secondary" style={{ fontSize: 12 }}>
        {details.filter(Boolean).join(' · ')}
      </Typography.Text>
    </Flex>
  );
}
