import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { leadRulesByType } from '../../domain/reminder';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useReminderLabels } from '../../hooks/useReminderLabels';
import { ChipGroup } from '../forms/ChipGroup';
import { Banner, ListRow, SelectField, TextField } from '../ui';

/** The fields of a live or homework reminder. An edit keeps its `fixedTarget`. */
export function TargetFields({ control, type, targets, fixedTarget }) {
  const { t } = useTranslation('reminders');
  const formatDate = useDateFormat();
  const { getDuration } = useReminderLabels();
  const refId = useController({ control, name: 'refId' });
  const leadMin = useController({ control, name: 'leadMin' });
  const { maxMin, presetsMin } = leadRulesByType[type];
  const getError = ({ fieldState: { error } }) =>
    error && t(`form.errors.${error.message}`, { maxMin });
  const describeTarget = (target) => `${formatDate(target.at, 'dateTime')} · ${target.courseTitle}`;
  const selectedTarget = targets.find(({ id }) => id === refId.field.value);

  if (targets.length === 0) return <Banner tone="neutral" message={t(`form.noTargets.${type}`)} />;
  return (
    <>
      {fixedTarget ? (
        <ListRow title={fixedTarget.title} subtitle={describeTarget(fixedTarget)} />
      ) : (
        <SelectField
          label={t(`type.${type}`)}
          options={targets.map((target) => ({
            value: target.id,
            label: target.title,
            description: describeTarget(target),
          }))}
          hint={selectedTarget && describeTarget(selectedTarget)}
          error={getError(refId)}
          value={refId.field.value}
          onChange={refId.field.onChange}
        />
      )}
      <ChipGroup
        label={t('form.lead')}
        options={presetsMin.map((minutes) => ({
          value: String(minutes),
          label: minutes === 0 ? t('form.noLead') : getDuration(minutes),
        }))}
        value={leadMin.field.value}
        onChange={leadMin.field.onChange}
      />
      <TextField
        label={t('form.leadMinutes')}
        error={getError(leadMin)}
        value={leadMin.field.value}
        onChangeText={leadMin.field.onChange}
        inputMode="numeric"
      />
    </>
  );
}
