import { addDays, format } from 'date-fns';

/** Returns the profile of an academic computer science candidate in this machine's time zone. */
export function buildProfile({ daysToExam = 200, ...overrides } = {}) {
  return {
    targetTier: 'top',
    track: 'academic',
    specialSubject: 'cs-408',
    levels: { politics: 2, english: 4, maths: 2, 'cs-408': 3 },
    variants: { english: 'english-1', maths: 'maths-1' },
    examDate: format(addDays(new Date(), daysToExam), 'yyyy-MM-dd'),
    hoursPerDay: 6,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...overrides,
  };
}

/** Saves a profile and generates its plan, as onboarding does. Returns the plan. */
export async function completeOnboarding(api, profileOverrides) {
  await api.put('/me/profile', buildProfile(profileOverrides));
  return (await api.post('/plans')).data;
}
