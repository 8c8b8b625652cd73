import { VideoCameraOutlined } from '@ant-design/icons';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Video.module.css';

function formatClock(seconds) {
  return new Date(seconds * 1000).toISOString().slice(11, 19);
}

/** Shows what students would see. `recordedSeconds` is null unless this tab is sending. */
export function BroadcastPreview({ capture, recordedSeconds }) {
  const { t } = useTranslation('live');
  const videoRef = useRef(null);
  const { mixer, hasPicture } = capture;
  useEffect(() => {
    videoRef.current.srcObject = mixer?.stream ?? null;
  }, [mixer]);

  return (
    <div className={styles.frame}>
      <video
        ref={videoRef}
        className={styles.video}
        aria-label={t('preview.label')}
        autoPlay
        muted
        playsInline
      />
      {!hasPicture && (
        <div className={styles.message}>
          <VideoCameraOutlined aria-hidden className={styles.icon} />
          {t(`preview.empty.${capture.settings.layout}`)}
        </div>
      )}
      {recordedSeconds === null ? (
        <span className={styles.tag}>{t('preview.label')}</span>
      ) : (
        <span className={`${styles.tag} ${styles.liveTag}`} role="timer">
          {t('preview.onAir')} {formatClock(recordedSeconds)}
        </span>
      )}
    </div>
  );
}
