import { Alert, Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { startSignIn } from '../../api/signInFlow';
import { EntryLayout } from '../../components/layout/EntryLayout';
import { getErrorMessage } from '../../locales/errorMessages';

/** `error` is the failure of the previous attempt. */
export function SignInScreen({ returnPath = '/', error }) {
  const { t, i18n } = useTranslation('signIn');
  return (
    <EntryLayout title={t('title')} message={t('lead')}>
      {error && <Alert type="error" showIcon title={getErrorMessage(error)} />}
      {/* Browsers offer the SHA-256 that PKCE needs in secure contexts only. */}
      {window.isSecureContext ? (
        <Button
          type="primary"
          size="large"
          onClick={() => startSignIn({ language: i18n.language, returnPath })}
        >
          {t('action')}
        </Button>
      ) : (
        <Alert type="warning" showIcon title={t('needsHttps')} />
      )}
    </EntryLayout>
  );
}
