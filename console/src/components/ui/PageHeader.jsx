import { LeftOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import styles from './PageHeader.module.css';

/**
 * The page's heading, which also names the browser tab.
 *
 * @param {{title: string, description?: React.ReactNode, parent?: {to: string, label: string},
 *   badge?: React.ReactNode, actions?: React.ReactNode}} props
 */
export function PageHeader({ title, description, parent, badge, actions }) {
  const { t } = useTranslation();
  return (
    <header className={styles.header}>
      <title>{`${title} · ${t('appName')}`}</title>
      <div className={styles.text}>
        {parent && (
          <Link className={styles.parent} to={parent.to}>
            <LeftOutlined aria-hidden /> {parent.label}
          </Link>
        )}
        <div className={styles.row}>
          <h1 className={styles.title}>{title}</h1>
          {badge}
        </div>
        {description && <p className={styles.description}>{description}</p>}
      </div>
      {actions && <div className={styles.row}>{actions}</div>}
    </header>
  );
}
