import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useParentState } from '../../hooks/useParentLink';
import { useSubject } from '../../hooks/useSubjects';
import { RichTextExcerpt } from '../richText/RichTextExcerpt';
import { Caption } from '../ui';

/** The start of a stem over its subject and chapter. With `to`, the stem is a link. */
export function QuestionSummary({ subjectCode, content, to }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const parentState = useParentState();
  const subject = useSubject(subjectCode);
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
        <Link to={to} state={parentState} style={{ color: 'inherit', fontWeight: 500 }}>
          {excerpt}
        </Link>
      ) : (
        excerpt
      )}
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
    </Flex>
  );
}
