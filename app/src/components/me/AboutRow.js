import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenHostedPage } from '../../hooks/useOpenHostedPage';
import { BottomSheet, Divider, EmptyState, ListRow } from '../ui';

export function AboutRow() {
  const { t } = useTranslation('me');
  const openHostedPage = useOpenHostedPage();
  const [isOpen, setIsOpen] = useState(false);
  const version = Constants.expoConfig?.version;
  // On iOS the sheet would cover the in-app browser.
  function openPage(path) {
    setIsOpen(false);
    openHostedPage(path);
  }

  return (
    <>
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        value={version}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t('about.title')} onClose={() => setIsOpen(false)}>
        <EmptyState
          icon="sail-boat"
          title={t('appName')}
          message={t('about.version', { version })}
        />
        <View>
          <ListRow
            role="link"
            icon="file-document-outline"
            title={t('signIn:terms')}
            onPress={() => openPage('/terms')}
          />
          <Divider />
          <ListRow
            role="link"
            icon="shield-lock-outline"
            title={t('signIn:privacy')}
            onPress={() => openPage('/privacy')}
          />
        </View>
      </BottomSheet>
    </>
  );
}
