import { Flex, Image, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '../../api/serverUrl';
import { QuestionPreview } from '../questions/QuestionPreview';
import { Badge, Panel } from '../ui';
import styles from './homework.module.css';

/** A question beside one student's answer. `children` go under the answer. */
export function AnswerPanel({ number, content, answer, children }) {
  const { t } = useTranslation('homework');
  const { response, photos, correct, points } = answer;
  const text = response.join(content.type === 'fill' ? '\n' : '').trim();
  const verdict =
    points === undefined ? (
      <Badge tone="warning">{t('toMark')}</Badge>
    ) : (
      <Badge tone={correct ? 'success' : 'danger'}>{`${points} / ${content.points}`}</Badge>
    );
  return (
    <Panel title={t('questionNumber', { number })} actions={verdict}>
      <div className={styles.answerColumns}>
        <QuestionPreview content={content} />
        <Flex vertical gap="middle">
          <div className={styles.response}>
            <Typography.Text type="secondary">{t('mark.studentAnswer')}</Typography.Text>
            <p>{text || (photos.length === 0 && t('mark.blank'))}</p>
            <Image.PreviewGroup>
              <Flex wrap gap="small">
                {photos.map(({ id, url }, index) => (
                  <Image
                    key={id}
                    src={serverUrl + url}
                    alt={t('mark.photo', { number: index + 1 })}
                    width={200}
                  />
                ))}
              </Flex>
            </Image.PreviewGroup>
          </div>
          {children}
        </Flex>
      </div>
    </Panel>
  );
}
