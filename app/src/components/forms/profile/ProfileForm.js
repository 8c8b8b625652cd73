import { createStackNavigator } from '@react-navigation/stack';
import { FormProvider } from 'react-hook-form';
import { useStackScreenOptions } from '../../../hooks/useStackScreenOptions';
import { LevelStep } from './LevelStep';
import { ProfileStepPage } from './ProfileStepPage';
import { TargetStep } from './TargetStep';
import { TimeStep } from './TimeStep';

const { Navigator, Screen } = createStackNavigator();

/** `name` is the step's route and its key in the profile namespace. */
const steps = [
  { name: 'target', Fields: TargetStep, fieldNames: ['targetTier', 'specialSubject', 'papers'] },
  { name: 'level', Fields: LevelStep, fieldNames: ['papers'] },
  { name: 'time', Fields: TimeStep, fieldNames: ['examDate', 'hoursPerDay'] },
];

/**
 * The three steps of the profile. They form a nested stack, so Android's back button and iOS's
 * swipe return to the previous step.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../../hooks/useProfileForm').useProfileForm>} props.profileForm
 * @param {{items, presets}} props.catalogue The response of `GET /subjects`.
 * @param {object} [props.firstHeaderProps] Extra props for the Header of the first step.
 */
export function ProfileForm({ profileForm, catalogue, submitLabel, firstHeaderProps }) {
  const { form, today, submit } = profileForm;
  return (
    <FormProvider {...form}>
      <Navigator screenOptions={useStackScreenOptions()}>
        {steps.map(({ name, Fields }, index) => (
          <Screen key={name} name={name}>
            {() => (
              <ProfileStepPage
                steps={steps}
                index={index}
                headerProps={index === 0 && firstHeaderProps}
                submitLabel={submitLabel}
                onSubmit={submit}
              >
                <Fields subjects={catalogue.items} presets={catalogue.presets} today={today} />
              </ProfileStepPage>
            )}
          </Screen>
        ))}
      </Navigator>
    </FormProvider>
  );
}
