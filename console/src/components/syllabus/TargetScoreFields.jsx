import { Flex, Form } from 'antd';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../forms/NumberField';

const tiers = ['top', 'key', 'regular'];
const maxFullMarks = 1000;

/** `fullMarks`, and the target score of each tier, which cannot exceed it. */
export function TargetScoreFields() {
  const { t } = useTranslation('syllabus');
  const fullMarks = Form.useWatch('fullMarks');
  return (
    <Flex gap={12}>
      <NumberField name="fullMarks" label={t('fullMarks')} min={1} max={maxFullMarks} />
      {tiers.map((tier) => (
        <NumberField
          key={tier}
          name={['targetScores', tier]}
          label={t(`targets.${tier}`)}
          min={0}
          max={fullMarks ?? maxFullMarks}
        />
      ))}
    </Flex>
  );
}
