import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, showErrorToast, Text } from '../../components/ui';
import { useDiscardCache } from '../../hooks/useDiscardCache';

/**
 * Replaces the app after a render error. Retrying mounts it again from the stored session. The
 * second action ends an error that cached data causes at every launch.
 */
export function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const discardCache = useDiscardCache();
  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('sync:downloadAgainHint')}
      </Text>
      <Button
        variant="secondary"
        label={t('sync:downloadAgain')}
        onPress={() => discardCache().then(() => resetErrorBoundary(), showErrorToast)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="lifebuoy"
        title={t('renderError.title')}
        message={t('renderError.message')}
        action={{ label: t('tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
