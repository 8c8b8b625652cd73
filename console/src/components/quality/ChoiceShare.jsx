import { Flex, Progress, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { Caption } from '../ui';

/** The share of `studentCount` students who chose `letters`. `tone` names the bar's colour. */
export function ChoiceShare({ letters, count, studentCount, tone }) {
  const { t } = useTranslation('keys');
  const percent = Math.round((100 * count) / studentCount);
  return (
    <Flex vertical>
      <Typography.Text strong>{t('share', { letters, percent })}</Typography.Text>
      <Progress
        aria-hidden
        size="small"
        showInfo={false}
        percent={percent}
        strokeColor={`var(--${tone})`}
      />
      <Caption>{t('sample', { choiceCount: count, studentCount })}</Caption>
    </Flex>
  );
}
