import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { createDownloads } from '../storage/downloads';
import { startSyncSession } from '../storage/syncSession';
import { openUserData } from '../storage/userData';
import { BankSyncRunner } from './BankSyncRunner';
import { ExamSupervisors } from './ExamSupervisors';
import { DownloadCleaner } from './DownloadCleaner';
import { UserDataContext } from './UserDataContext';

/**
 * Opens the signed-in user's offline data and keeps it in sync while mounted. Unmounting keeps the
 * data; `wipeUserData` in storage/userData.js removes it.
 *
 * @param {object} props
 * @param {{http, keyValueStore, figureStore, files, connectivity}} props.services
 * @param {(error: import('@ashore/common/api/ApiError.js').ApiError) => void} props.onUnauthorized Receives the
 *   first 401; `error.code` is `unauthenticated` or `account_deleted`.
 */
export function UserDataProvider({ services, userId, token, onUnauthorized, children }) {
  const { http, keyValueStore, figureStore, files, connectivity } = services;
  const [opened, setOpened] = useState(null);
  const reportUnauthorized = useEffectEvent(onUnauthorized);

  useEffect(() => {
    let isMounted = true;
    let session;
    let downloads;
    let isUnauthorized = false;

    // Every request in flight gets the 401, and a second wipe would close the first one's store.
    function handleUnauthorized(error) {
      if (!isMounted || isUnauthorized) return;
      isUnauthorized = true;
      reportUnauthorized(error);
    }

    openUserData({
      keyValueStore,
      figureStore,
      http,
      userId,
      token,
      onUnauthorized: handleUnauthorized,
    }).then(
      (userData) => {
        if (!isMounted) return;
        downloads = createDownloads({
          files,
          store: userData.store,
          userId,
          baseUrl: http.baseUrl,
        });
        downloads.removeUnfinished().catch((error) => console.warn('Downloads not read', error));
        session = startSyncSession(userData, connectivity);
        setOpened({ token, value: { ...userData, ...session, downloads } });
      },
      (error) => isMounted && setOpened({ token, error }),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') session?.refresh();
    });
    return () => {
      isMounted = false;
      subscription.remove();
      session?.stop();
      downloads?.cancelAll();
    };
  }, [keyValueStore, figureStore, files, http, connectivity, userId, token]);

  if (opened?.token !== token) return null;
  // Storage could not be read. Continuing with an empty queue would overwrite the stored one.
  if (opened.error) throw opened.error;
  return (
    <UserDataContext.Provider value={opened.value}>
      <QueryClientProvider client={opened.value.queryClient}>
        <BankSyncRunner />
        <DownloadCleaner />
        <ExamSupervisors />
        {children}
      </QueryClientProvider>
    </UserDataContext.Provider>
  );
}
