import { Alert } from 'antd';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import styles from './papers.module.css';

/** Names the homework whose keys the paper would reveal. `questions` come from findWithheldQuestions. */
export function WithheldKeysWarning({ questions }) {
  const { t } = useTranslation('papers');
  const formatDate = useDateFormat();
  if (questions.length === 0) return null;

  const items = questions.map(({ number, homeworkTitle, courseTitle, dueAt }) => (
    <li key={number}>
      {t('withheld.item', {
        number,
        homeworkTitle,
        courseTitle,
        time: formatDate(dueAt, 'dateTime'),
      })}
    </li>
  ));
  return (
    <Alert
      showIcon
      type="warning"
      title={t('withheld.title')}
      description={
        <>
          {t('withheld.message')}
          <ul className={styles.alertList}>{items}</ul>
        </>
      }
    />
  );
}
