import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUpcoming, leadRulesByType } from '../../domain/reminder';
import { createReminderSchema, toFormValues, toReminder } from '../../domain/reminderForm';
import { useReminderActions } from '../../hooks/useReminderActions';
import { spacing } from '../../styles';
import { FormSheet } from '../forms/FormSheet';
import { Button, SegmentedControl, showErrorToast } from '../ui';
import { CustomFields } from './CustomFields';
import { DeleteReminderButton } from './DeleteReminderButton';
import { TargetFields } from './TargetFields';

/** Edits the ResolvedReminder `edited`, or adds a reminder when that is undefined. */
export function ReminderSheet({ edited, list, targetsByType, now, onClose }) {
  const { t } = useTranslation('reminders');
  const { saveReminder } = useReminderActions();
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    defaultValues: toFormValues(edited?.reminder, now),
    resolver: zodResolver(createReminderSchema(targetsByType, () => new Date())),
  });
  const type = useWatch({ control, name: 'type' });
  const types = [...Object.keys(targetsByType), 'custom'];
  const listTargets = (targetType) =>
    targetsByType[targetType].filter((target) => isUpcoming(target, now));
  const canSave = type === 'custom' || listTargets(type).length > 0;
  const hasEdits = Object.keys(formState.dirtyFields).length > 0;

  function selectType(nextType) {
    setValue('type', nextType);
    clearErrors();
    if (nextType === 'custom') return;
    setValue('refId', listTargets(nextType)[0]?.id ?? '');
    setValue('leadMin', String(leadRulesByType[nextType].defaultMin));
  }

  const submit = handleSubmit((values) =>
    saveReminder(toReminder(values, edited?.reminder.id)).then(onClose, showErrorToast),
  );

  return (
    <FormSheet
      title={t(edited ? 'form.editTitle' : 'add')}
      hasEdits={hasEdits}
      discardMessage={t('form.discardMessage')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {edited && <DeleteReminderButton resolved={edited} list={list} onDeleted={onClose} />}
          <Button
            label={t('common:save')}
            disabled={!canSave}
            loading={formState.isSubmitting}
            onPress={submit}
            style={styles.save}
          />
        </View>
      }
    >
      {!edited && (
        <SegmentedControl
          label={t('form.type')}
          options={types.map((value) => ({ value, label: t(`type.${value}`) }))}
          value={type}
          onChange={selectType}
        />
      )}
      {type === 'custom' ? (
        <CustomFields control={control} />
      ) : (
        <TargetFields
          control={control}
          type={type}
          targets={listTargets(type)}
          fixedTarget={edited?.target}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.lg },
  save: { flex: 1 },
});
