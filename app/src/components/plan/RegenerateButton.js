import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useGeneratePlan } from '../../hooks/useGeneratePlan';
import { sizes, useTheme } from '../../styles';
import { ConfirmDialog, IconButton } from '../ui';

export function RegenerateButton() {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const { generate, isGenerating } = useGeneratePlan();

  function handleConfirm() {
    setIsConfirming(false);
    generate();
  }

  if (isGenerating) {
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.primary} style={styles.spinner} />
    );
  }
  return (
    <>
      <IconButton
        icon="refresh"
        label={t('regenerate.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('regenerate.title')}
        message={t('regenerate.message')}
        confirmLabel={t('regenerate.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
