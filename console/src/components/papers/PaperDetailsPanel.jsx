import { Form, Input, InputNumber, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useSubjects } from '../../hooks/useSubjects';
import { Panel } from '../ui';
import { MarksInput } from './MarksInput';
import styles from './papers.module.css';

export function PaperDetailsPanel({ subjectCode }) {
  const { t } = useTranslation('papers');
  const localizeName = useLocalizedName();
  const subject = useSubjects().data?.find(({ code }) => code === subjectCode);
  const required = { required: true, message: t('required') };
  return (
    <Panel title={t('details')} description={localizeName(subject?.name)}>
      <div className={styles.fields}>
        <Form.Item
          name="title"
          label={t('paperTitle')}
          rules={[{ ...required, whitespace: true }]}
          className={styles.wideField}
        >
          <Input maxLength={100} />
        </Form.Item>
        {subject?.variants.length > 0 && (
          <Form.Item name="variant" label={t('variant')}>
            <Select
              allowClear
              virtual={false}
              placeholder={t('allVariants')}
              options={subject.variants.map(({ code, name }) => ({
                value: code,
                label: localizeName(name),
              }))}
            />
          </Form.Item>
        )}
        <Form.Item name="durationMin" label={t('duration')} rules={[required]}>
          <InputNumber min={1} max={360} precision={0} controls={false} style={{ width: '100%' }} />
        </Form.Item>
        <Form.Item name="fullMarks" label={t('fullMarks')} rules={[required]}>
          <MarksInput />
        </Form.Item>
      </div>
    </Panel>
  );
}
