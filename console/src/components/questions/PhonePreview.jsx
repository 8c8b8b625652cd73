import { Segmented } from 'antd';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './PhonePreview.module.css';
import { QuestionPreview } from './QuestionPreview';

/** QuestionPreview at a phone's width, before or after the student answers. */
export function PhonePreview({ content }) {
  const { t } = useTranslation('questions');
  const [showsAnswer, setShowsAnswer] = useState(true);
  const deferredContent = useDeferredValue(content);
  return (
    <section className={styles.preview} aria-label={t('preview.title')}>
      <header className={styles.header}>
        {t('preview.title')}
        <Segmented
          aria-label={t('preview.title')}
          value={showsAnswer}
          onChange={setShowsAnswer}
          options={[
            { value: false, label: t('preview.question') },
            { value: true, label: t('preview.answer') },
          ]}
        />
      </header>
      <div className={styles.screen} tabIndex={0}>
        <QuestionPreview content={deferredContent} showsAnswer={showsAnswer} />
      </div>
    </section>
  );
}
