import { useNavigation } from '@react-navigation/native';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles';
import { Banner, Button, Header, ProgressBar, Screen, Text } from '../../ui';

/** The frame of `steps[index]`. Its button validates the step, then advances or submits. */
export function ProfileStepPage({ steps, index, headerProps, submitLabel, onSubmit, children }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { trigger } = useFormContext();
  const { isSubmitting } = useFormState();
  const { name, fieldNames } = steps[index];
  const nextStep = steps[index + 1];
  const title = t('step', { step: index + 1, stepCount: steps.length });

  async function openNextStep() {
    if (await trigger(fieldNames)) navigation.navigate(nextStep.name);
  }

  return (
    <Screen
      header={<Header title={title} {...headerProps} />}
      footer={
        nextStep ? (
          <Button label={t('next')} onPress={openNextStep} />
        ) : (
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        )
      }
    >
      <ProgressBar label={title} progress={(index + 1) / steps.length} />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t(`${name}.title`)}
        </Text>
        <Text color="textMuted">{t(`${name}.subtitle`)}</Text>
      </View>
      {!isOnline && <Banner icon="wifi-off" message={t('needsConnection')} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
