import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export const stateTones = { draft: 'warning', published: 'success', retired: 'neutral' };

export function QuestionStateBadges({ question }) {
  const { t } = useTranslation('questions');
  const { state, hasDraft, inPracticeBank } = question;
  return (
    <Flex wrap gap={4}>
      <Badge tone={stateTones[state]}>{t(`states.${state}`)}</Badge>
      {hasDraft && state !== 'draft' && <Badge tone="warning">{t('flags.hasDraft')}</Badge>}
      {!inPracticeBank && <Badge tone="primary">{t('flags.outOfPractice')}</Badge>}
    </Flex>
  );
}
