import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { saveProfile } from '../api/planApi';
import { showErrorToast } from '../components/ui';
import { getDeviceTimeZone } from '../domain/calendarDate';
import { buildProfileSchema, toProfile } from '../domain/profileForm';
import { usePlan } from './usePlan';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

/** The state of the profile form. `submit()` saves the profile, generates the plan, then calls `onSaved`. */
export function useProfileForm({ defaultValues, onSaved }) {
  const profileQuery = useProfile();
  const { generatePlan } = usePlan();
  const timeZone = getDeviceTimeZone();
  const today = useToday(timeZone);
  const form = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(buildProfileSchema(today)),
  });

  async function saveValues(values) {
    try {
      // Caching the profile ends onboarding, so the plan is generated before that.
      await profileQuery.replaceData(async (client) => {
        const profile = await saveProfile(client, toProfile(values, timeZone));
        await generatePlan();
        return profile;
      });
      onSaved?.();
    } catch (error) {
      showErrorToast(error, error.isTransient ? submit : undefined);
    }
  }

  function submit() {
    return form.handleSubmit(saveValues)();
  }

  return { form, today, submit };
}
