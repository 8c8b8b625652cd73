import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyPreset, tiers, tracks } from '../../../domain/profileForm';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { Field, SegmentedControl, SelectField } from '../../ui';
import { PaperList } from './PaperList';

/** Step 1: tier, track, specialised subject, and the papers that those preset. */
export function TargetStep({ subjects, presets }) {
  const { t } = useTranslation('profile');
  const localizeName = useLocalizedName();
  const { getValues, setValue } = useFormContext();
  const tier = useController({ name: 'targetTier' });
  const track = useController({ name: 'track' });
  const specialSubject = useController({ name: 'specialSubject' });
  const translateError = ({ fieldState }) =>
    fieldState.error && t(`errors.${fieldState.error.message}`);

  const findPreset = (trackName, subjectCode) =>
    presets.find((preset) => preset.track === trackName && preset.specialSubject === subjectCode);

  function selectPreset(preset) {
    specialSubject.field.onChange(preset.specialSubject);
    setValue('papers', applyPreset(preset, getValues('papers')), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function selectTrack(trackName) {
    if (trackName === track.field.value) return;
    track.field.onChange(trackName);
    const preset = findPreset(trackName, specialSubject.field.value);
    if (preset) {
      selectPreset(preset);
    } else {
      setValue('specialSubject', null, { shouldDirty: true });
    }
  }

  return (
    <>
      <Field
        label={t('target.tier')}
        error={translateError(tier)}
        hint={tier.field.value && t(`tierHints.${tier.field.value}`)}
      >
        <SegmentedControl
          label={t('target.tier')}
          tone="primary"
          options={tiers.map((value) => ({ value, label: t(`tiers.${value}`) }))}
          value={tier.field.value}
          onChange={tier.field.onChange}
        />
      </Field>
      <Field label={t('target.track')}>
        <SegmentedControl
          label={t('target.track')}
          tone="primary"
          options={tracks.map((value) => ({ value, label: t(`tracks.${value}`) }))}
          value={track.field.value}
          onChange={selectTrack}
        />
      </Field>
      <SelectField
        label={t('target.specialSubject')}
        placeholder={t('target.chooseSubject')}
        options={presets
          .filter((preset) => preset.track === track.field.value)
          .map((preset) => ({ value: preset.specialSubject, label: localizeName(preset.name) }))}
        value={specialSubject.field.value}
        error={translateError(specialSubject)}
        onChange={(subjectCode) => selectPreset(findPreset(track.field.value, subjectCode))}
      />
      {specialSubject.field.value && <PaperList subjects={subjects} tier={tier.field.value} />}
    </>
  );
}
