import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Checkbox, Form, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { createChapter, updateChapter } from '../../api/syllabusApi';
import { listChildren } from '../../domain/syllabus';
import { useFeedback } from '../../hooks/useFeedback';
import { useSyllabusChange } from '../../hooks/useSyllabus';
import { NumberField } from '../forms/NumberField';
import { FormDialog } from '../ui';
import { NameFields } from './NameFields';

/** Edits `chapter`, or adds one when it has no `id`. */
export function ChapterDialog({ subject, chapter, onClose }) {
  const { t } = useTranslation('syllabus');
  const localizeName = useLocalizedName();
  const change = useSyllabusChange();
  const { showSuccess } = useFeedback();
  const isNew = chapter.id === undefined;
  const hasChildren = !isNew && listChildren(subject.chapters, chapter.id).length > 0;
  const parentOptions = listChildren(subject.chapters, undefined)
    .filter(({ id }) => id !== chapter.id)
    .map(({ id, name }) => ({ value: id, label: localizeName(name) }));
  const variantOptions = subject.variants.map(({ code, name }) => ({
    value: code,
    label: localizeName(name),
  }));

  async function saveChapter(values) {
    const settings = { variants: [], ...values };
    if (isNew) {
      await change(createChapter, subject.code, settings);
    } else {
      await change(updateChapter, subject.code, chapter.id, settings);
    }
    showSuccess(t('saved'));
  }

  return (
    <FormDialog
      width={560}
      title={t(isNew ? 'addChapter' : 'editChapter')}
      initialValues={{ variants: [], ...chapter }}
      onSubmit={saveChapter}
      onClose={onClose}
    >
      <NameFields path={['name']} label={t('name')} autoFocus />
      {!hasChildren && (
        <Form.Item name="parentId" label={t('parent')}>
          <Select allowClear placeholder={t('noParent')} options={parentOptions} />
        </Form.Item>
      )}
      <NumberField
        name="weight"
        label={t('weight')}
        extra={t('weightHint')}
        min={0}
        max={100}
        precision={1}
        suffix="%"
      />
      {variantOptions.length > 0 && (
        <Form.Item name="variants" label={t('examinedIn')} extra={t('examinedInHint')}>
          <Checkbox.Group options={variantOptions} />
        </Form.Item>
      )}
    </FormDialog>
  );
}
