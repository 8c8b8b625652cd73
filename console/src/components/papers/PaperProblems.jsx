import { Alert } from 'antd';
import { useTranslation } from 'react-i18next';
import styles from './papers.module.css';

/** What keeps a paper from being published. Renders nothing when there are no `problems`. */
export function PaperProblems({ problems }) {
  const { t } = useTranslation('papers');
  if (problems.length === 0) return null;
  const items = problems.map(({ code, sectionNumber, questionNumber }, index) => (
    <li key={index}>{t(`problems.${code}`, { number: questionNumber ?? sectionNumber })}</li>
  ));
  return (
    <Alert
      showIcon
      type="warning"
      title={t('problemsTitle')}
      description={<ul className={styles.alertList}>{items}</ul>}
    />
  );
}
