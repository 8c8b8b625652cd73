import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Form, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { FormDialog } from '../ui';
import { NameFields } from './NameFields';

const maxPaperCount = 6;

/** An option's value is `subject` or `subject/variant`; a code never holds a slash. */
function formatPaper({ subject, variant }) {
  return variant ? `${subject}/${variant}` : subject;
}

function parsePaper(value) {
  const [subject, variant] = value.split('/');
  return { subject, variant };
}

export function PresetDialog({ preset, subject, subjects, onSave, onClose }) {
  const { t } = useTranslation('syllabus');
  const localizeName = useLocalizedName();
  const { showSuccess } = useFeedback();
  const paperOptions = subjects.flatMap(({ code, name, variants }) =>
    (variants.length > 0 ? variants : [{ name }]).map((variant) => ({
      value: formatPaper({ subject: code, variant: variant.code }),
      label: localizeName(variant.name),
    })),
  );
  const papers = preset.papers ?? [{ subject: subject.code, variant: subject.variants[0]?.code }];

  async function checkPapers(_rule, values) {
    const codes = values.map((value) => parsePaper(value).subject);
    if (!codes.includes(subject.code)) {
      throw new Error(t('presets.needsSubject', { name: localizeName(subject.name) }));
    }
    if (new Set(codes).size < codes.length) throw new Error(t('presets.repeatsSubject'));
  }

  async function savePreset(values) {
    await onSave({ track: preset.track, name: values.name, papers: values.papers.map(parsePaper) });
    showSuccess(t('saved'));
  }

  return (
    <FormDialog
      width={560}
      title={t('presets.editTitle', { track: t(`tracks.${preset.track}`) })}
      initialValues={{ name: preset.name ?? subject.name, papers: papers.map(formatPaper) }}
      onSubmit={savePreset}
      onClose={onClose}
    >
      <NameFields path={['name']} label={t('presets.major')} autoFocus />
      <Form.Item name="papers" label={t('presets.papers')} rules={[{ validator: checkPapers }]}>
        <Select
          mode="multiple"
          maxCount={maxPaperCount}
          showSearch={{ optionFilterProp: 'label' }}
          options={paperOptions}
        />
      </Form.Item>
    </FormDialog>
  );
}
