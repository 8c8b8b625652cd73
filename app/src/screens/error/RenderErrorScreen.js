import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';

/** Replaces the app after a render error. Retrying mounts it again from the stored session. */
export function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="lifebuoy"
        title={t('renderError.title')}
        message={t('renderError.message')}
        action={{ label: t('tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
