import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { hasGap } from '../../domain/syllabus';
import { Badge } from '../ui';

export function GapBadges({ chapter, minQuestionCount }) {
  const { t } = useTranslation('syllabus');
  const { isShortOfQuestions, publishedCount, missingExplanationCount } = chapter;
  return (
    <Flex wrap gap={4}>
      {!hasGap(chapter) && <Badge tone="success">{t('ready')}</Badge>}
      {isShortOfQuestions && publishedCount === 0 && (
        <Badge tone="danger">{t('noQuestions')}</Badge>
      )}
      {isShortOfQuestions && publishedCount > 0 && (
        <Badge tone="warning">
          {t('questionsNeeded', { count: minQuestionCount - publishedCount })}
        </Badge>
      )}
      {missingExplanationCount > 0 && (
        <Badge tone="warning">{t('explanationsNeeded', { count: missingExplanationCount })}</Badge>
      )}
    </Flex>
  );
}
