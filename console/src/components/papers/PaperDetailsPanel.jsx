import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Form, Input, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../hooks/useSubjects';
import { NumberField } from '../forms/NumberField';
import { Panel } from '../ui';
import { MarksInput } from './MarksInput';
import styles from './papers.module.css';

export function PaperDetailsPanel({ subjectCode }) {
  const { t } = useTranslation('papers');
  const localizeName = useLocalizedName();
  const subject = useSubject(subjectCode);

  return (
    <Panel title={t('details')} description={localizeName(subject?.name)}>
      <div className={styles.fields}>
        <Form.Item
          name="title"
          label={t('paperTitle')}
          rules={[{ required: true, whitespace: true }]}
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
        <NumberField name="durationMin" label={t('duration')} min={1} max={360} />
        <Form.Item name="fullMarks" label={t('fullMarks')} rules={[{ required: true }]}>
          <MarksInput />
        </Form.Item>
      </div>
    </Panel>
  );
}
