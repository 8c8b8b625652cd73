import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { saveProfile, setWeakChapters } from '../api/planApi';
import { showErrorToast, showToast } from '../components/ui';
import { shiftDate } from '../domain/calendarDate';
import { needsRegeneration, proposePlanUpdate } from '../domain/planUpdate';
import { useInsights } from './useInsights';
import { usePlan } from './usePlan';
import { useProfile } from './useProfile';
import { useUserStore } from './useUserStore';

const postponementKey = 'planUpdate/postponedUntil';
const postponementDayCount = 7;

/** The PlanUpdate to offer, or null. Nothing changes until `accept()`; `postpone()` hides it. */
export function usePlanUpdate(plan, today) {
  const { t } = useTranslation('plan');
  const store = useUserStore();
  const queryClient = useQueryClient();
  const planQuery = usePlan();
  const profileQuery = useProfile();
  const { data: insights, isComplete } = useInsights();
  const { data: postponedUntil } = useQuery({
    queryKey: [postponementKey],
    queryFn: async () => (await store.get(postponementKey, z.iso.date())) ?? '',
  });
  const canOffer = Boolean(insights) && isComplete && today >= postponedUntil;
  const update = useMemo(
    () => (canOffer ? proposePlanUpdate({ plan, insights, today }) : null),
    [canOffer, plan, insights, today],
  );

  async function applyUpdate() {
    const { levelChanges, weakChapterIds } = update;
    if (levelChanges.length > 0) {
      const levels = { ...profileQuery.data.levels };
      for (const { subject, level } of levelChanges) levels[subject] = level;
      const profile = { ...profileQuery.data, levels };
      await profileQuery.replaceData((client) => saveProfile(client, profile));
    }
    if (needsRegeneration(update)) await planQuery.generatePlan();
    if (weakChapterIds) {
      await planQuery.replaceData((client) => setWeakChapters(client, weakChapterIds));
    }
  }

  const mutation = useMutation({
    mutationFn: applyUpdate,
    onSuccess: () => showToast({ message: t('regenerate.done') }),
    onError: (error) => showErrorToast(error),
  });

  function postpone() {
    const date = shiftDate(today, postponementDayCount);
    queryClient.setQueryData([postponementKey], date);
    store.set(postponementKey, date).catch((error) => showErrorToast(error));
  }

  return { update, accept: () => mutation.mutate(), isApplying: mutation.isPending, postpone };
}
