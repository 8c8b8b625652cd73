import { useTranslation } from 'react-i18next';
import styles from './EntryLayout.module.css';
import { LanguageSwitch } from './LanguageSwitch';
import { SeaScene } from './SeaScene';

/** The frame of the pages that come before the console: the scene beside one short message. */
export function EntryLayout({ title, message, children }) {
  const { t } = useTranslation('signIn');
  return (
    <div className={styles.layout}>
      <title>{`${t('appName')} · ${t('consoleName')}`}</title>
      <div className={styles.hero}>
        <SeaScene className={styles.scene} />
        <p className={styles.name}>{t('appName')}</p>
        <p className={styles.tagline}>{t('tagline')}</p>
      </div>
      <main className={styles.main}>
        <div className={styles.content}>
          <p className={styles.product}>{t('consoleName')}</p>
          <h1 className={styles.title}>{title}</h1>
          <p className={styles.message}>{message}</p>
          {children}
        </div>
        <LanguageSwitch />
      </main>
    </div>
  );
}
