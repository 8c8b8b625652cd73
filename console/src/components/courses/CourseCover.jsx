import { getSubjectAppearance } from '@ashore/common/styles/subjects.js';
import { serverUrl } from '../../api/serverUrl';
import { SubjectIcon } from '../ui';
import { getToneStyle } from '../ui/toneStyle';
import styles from './courses.module.css';

/** A course's cover picture, or its subject's icon when it has none. */
export function CourseCover({ coverUrl, subject, width }) {
  if (coverUrl) {
    return <img className={styles.cover} style={{ width }} src={serverUrl + coverUrl} alt="" />;
  }
  return (
    <div
      className={styles.cover}
      style={{ width, ...getToneStyle(getSubjectAppearance(subject).tone) }}
    >
      <SubjectIcon code={subject} size={width / 2} />
    </div>
  );
}
