import { Link } from 'react-router';
import { useAuth } from '../../context/AuthContext';
import { editingRoles } from '../../domain/roles';
import { SubjectIcon } from '../ui';
import styles from './SubjectRow.module.css';

/** A list row about a subject. For an editor, its title opens the subject's gaps. */
export function SubjectRow({ subjectCode, title, detail, children }) {
  const { user } = useAuth();
  return (
    <div className={styles.row} role="listitem">
      <SubjectIcon code={subjectCode} size={36} />
      <div className={styles.text}>
        <p className={styles.title}>
          {editingRoles.includes(user.role) ? (
            <Link to={`/syllabus/${subjectCode}?show=gaps`}>{title}</Link>
          ) : (
            title
          )}
        </p>
        <p className={styles.detail}>{detail}</p>
      </div>
      {children}
    </div>
  );
}
