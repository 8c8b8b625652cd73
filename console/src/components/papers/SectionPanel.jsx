import { Form, Input, InputNumber, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { sumSectionPoints } from '../../domain/paper';
import { questionTypes } from '../../domain/question';
import { Panel } from '../ui';
import { MarksInput } from './MarksInput';
import { OrderButtons } from './OrderButtons';
import styles from './papers.module.css';

/** The settings of entry `index` of the form's `sections`, above `children`. */
export function SectionPanel({ sections, index, operations, children }) {
  const { t } = useTranslation('papers');
  const section = sections[index];
  const title = t('sectionNumber', { number: index + 1 });

  return (
    <Panel
      title={title}
      description={t('totals', {
        count: section.questions.length,
        marks: sumSectionPoints(section),
      })}
      actions={
        <OrderButtons name={title} index={index} count={sections.length} operations={operations} />
      }
    >
      <div className={styles.fields}>
        <Form.Item
          name={[index, 'name']}
          label={t('sectionName')}
          rules={[{ required: true, whitespace: true }]}
          className={styles.wideField}
        >
          <Input maxLength={100} />
        </Form.Item>
        <Form.Item name={[index, 'type']} label={t('questions:type')}>
          <Select
            virtual={false}
            disabled={section.questions.length > 0}
            options={questionTypes.map((value) => ({
              value,
              label: t(`questions:types.${value}`),
            }))}
          />
        </Form.Item>
        <Form.Item name={[index, 'points']} label={t('marksEach')} rules={[{ required: true }]}>
          <MarksInput />
        </Form.Item>
        <Form.Item name={[index, 'expectedCount']} label={t('expectedCount')}>
          <InputNumber min={1} max={200} precision={0} controls={false} style={{ width: '100%' }} />
        </Form.Item>
        <Form.Item name={[index, 'expectedPoints']} label={t('expectedPoints')}>
          <MarksInput />
        </Form.Item>
      </div>
      {children}
    </Panel>
  );
}
