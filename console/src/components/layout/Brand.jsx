import { useTranslation } from 'react-i18next';
import styles from './Brand.module.css';

export function Brand() {
  const { t } = useTranslation();
  return (
    <div className={styles.brand}>
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={36} height={36} />
      <div>
        <p className={styles.name}>{t('appName')}</p>
        <p className={styles.product}>{t('consoleName')}</p>
      </div>
    </div>
  );
}
