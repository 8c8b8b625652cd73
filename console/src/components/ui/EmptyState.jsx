import { InboxOutlined } from '@ant-design/icons';
import styles from './EmptyState.module.css';
import { IconCircle } from './IconCircle';

/** `action` is the button for the next step. */
export function EmptyState({ icon = <InboxOutlined />, tone, title, message, action, role }) {
  return (
    <div className={styles.state} role={role}>
      <IconCircle tone={tone} size={64}>
        {icon}
      </IconCircle>
      <h2 className={styles.title}>{title}</h2>
      {message && <p className={styles.message}>{message}</p>}
      {action && <div className={styles.action}>{action}</div>}
    </div>
  );
}
