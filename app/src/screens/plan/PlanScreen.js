import { useTranslation } from 'react-i18next';
import { PlanFallback } from '../../components/plan/PlanFallback';
import { PlanOverview } from '../../components/plan/PlanOverview';
import { RegenerateButton } from '../../components/plan/RegenerateButton';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Header, Screen } from '../../components/ui';
import { usePlan } from '../../hooks/usePlan';
import { useToday } from '../../hooks/useToday';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const planQuery = usePlan();
  const today = useToday();
  const plan = planQuery.data;
  const canRegenerate = Boolean(plan) && today < plan.examDate;

  return (
    <Screen
      header={<Header title={t('title')} trailing={canRegenerate && <RegenerateButton />} />}
      onRefresh={planQuery.refetch}
    >
      <OfflineBanner />
      {plan ? <PlanOverview plan={plan} today={today} /> : <PlanFallback planQuery={planQuery} />}
    </Screen>
  );
}
