import { useTranslation } from 'react-i18next';
import { CourseDownloads } from '../../components/downloads/CourseDownloads';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  EmptyState,
  Header,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { getTotalByteCount } from '../../domain/playback';
import { useDownloadItems } from '../../hooks/useDownloadItems';
import { formatByteCount } from '../../utils/formatByteCount';

/** The replays and handouts on this phone, by course. */
export function DownloadsScreen({ navigation }) {
  const { t } = useTranslation('playback');
  const { items, courseIds } = useDownloadItems();

  return (
    <Screen header={<Header title={t('downloads.title')} />}>
      <OfflineBanner />
      {!items && <SkeletonList count={3} />}
      {items?.length === 0 && (
        <EmptyState
          icon="tray-arrow-down"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
          action={{
            label: t('downloads.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Courses' }),
          }}
        />
      )}
      {items?.length > 0 && (
        <ListCard>
          <ListRow
            leading={<IconCircle icon="cellphone-arrow-down" tone="success" />}
            title={t('downloads.total', { size: formatByteCount(getTotalByteCount(items)) })}
            subtitle={t('downloads.fileCount', { count: items.length })}
          />
        </ListCard>
      )}
      {courseIds.map((courseId) => (
        <CourseDownloads
          key={courseId}
          courseId={courseId}
          items={items.filter((item) => item.courseId === courseId)}
        />
      ))}
    </Screen>
  );
}
