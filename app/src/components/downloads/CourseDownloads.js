import { useTranslation } from 'react-i18next';
import { getTotalByteCount } from '../../domain/playback';
import { useCourse } from '../../hooks/useCourse';
import { formatByteCount } from '../../utils/formatByteCount';
import { MaterialRow } from '../courses/MaterialRow';
import { ListCard, SectionHeader } from '../ui';
import { ReplayDownloadRow } from './ReplayDownloadRow';

/** One course's replays, then its handouts. */
export function CourseDownloads({ courseId, items }) {
  const { t } = useTranslation('courses');
  const title = useCourse(courseId).data?.course.title ?? t('course');
  const replays = items.filter((item) => item.session);
  const handouts = items.filter((item) => item.material);
  return (
    <>
      <SectionHeader title={title} caption={formatByteCount(getTotalByteCount(items))} />
      <ListCard>
        {replays.map(({ name, session, byteCount }) => (
          <ReplayDownloadRow key={name} session={session} byteCount={byteCount} />
        ))}
        {handouts.map(({ name, material }) => (
          <MaterialRow key={name} material={material} />
        ))}
      </ListCard>
    </>
  );
}
