import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClock } from '../../hooks/useClock';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh } from '../../hooks/useRefresh';
import { Banner, ProgressBar, SectionHeader, showErrorToast } from '../ui';

/** The syllabus heading, with the state of the subject's download. `bank` is from useSubjectBank. */
export function BankSyncHeader({ syllabusYear, bank }) {
  const { t } = useTranslation('bank');
  const formatDate = useDateFormat();
  const clock = useClock();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const { summary, sync } = bank;
  const isDownloading = sync?.receivedCount < sync?.totalCount;

  function getCaption() {
    if (isDownloading) return t('sync.downloading', sync);
    if (summary.isTrimmed) return t('sync.partlySaved');
    if (!summary.syncedAt) return undefined;
    const day = formatDate(summary.syncedAt, 'relativeDay', clock.now());
    return t('sync.updated', { day: day.replace(/^\D/, (letter) => letter.toLowerCase()) });
  }

  return (
    <>
      <SectionHeader
        title={t('syllabus', { year: syllabusYear })}
        caption={getCaption()}
        style={styles.heading}
      />
      {isDownloading && (
        <ProgressBar progress={sync.receivedCount / sync.totalCount} label={t('sync.progress')} />
      )}
      {summary.isTrimmed && (
        <Banner
          icon="database-alert-outline"
          message={t('sync.storageFull')}
          action={{
            label: t('common:retry'),
            onPress: () => bank.downloadAgain().catch(showErrorToast),
          }}
        />
      )}
      {sync?.status === 'failed' && isOnline && summary.questionCount > 0 && (
        <Banner
          icon="cloud-alert-outline"
          message={t('sync.failed')}
          action={{ label: t('common:retry'), onPress: () => refresh() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', rowGap: 0 },
});
