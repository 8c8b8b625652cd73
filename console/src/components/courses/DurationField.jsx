import { useTranslation } from 'react-i18next';
import { NumberField } from '../forms/NumberField';

export function DurationField() {
  const { t } = useTranslation('courses');
  return (
    <NumberField
      name="durationMin"
      label={t('sessions.duration')}
      min={5}
      max={480}
      suffix={t('sessions.minutes')}
    />
  );
}
