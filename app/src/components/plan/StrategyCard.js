import { useTranslation } from 'react-i18next';

import { findPhase } from '../../domain/plan';
import { useTaskLabels } from '../../hooks/useTaskLabels';
import { getSubjectAppearance } from '../../styles';
import { ExplainedCard } from '../insights/ExplainedCard';
import { MeterRow } from '../insights/MeterRow';
import { Text } from '../ui';

/** Each subject's part of a day with the inputs of its weight, and what the current phase is for. */
export function StrategyCard({ plan, today }) {
  const { t } = useTranslation('plan');
  const { getSubjectName } = useTaskLabels();
  const phase = findPhase(plan, today);
  return (
    <ExplainedCard title={t('strategy.title')} explanation={t('strategy.explanation')}>
      {plan.shares.map((share) => (
        <MeterRow
          key={share.subject}
          title={getSubjectName(share.subject)}
          value={t('strategy.dailyMinutes', share)}
          caption={t('strategy.inputs', share)}
          progress={share.percent / 100}
          tone={getSubjectAppearance(share.subject).tone}
        />
      ))}
      {phase && <Text color="textMuted">{t(`strategy.phases.${phase.name}`)}</Text>}
    </ExplainedCard>
  );
}
