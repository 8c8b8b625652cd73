import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Form, Input, Radio } from 'antd';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { createPaper } from '../../api/paperApi';
import { createPaperContent } from '../../domain/paper';
import { useBlueprints, usePaperChange } from '../../hooks/usePapers';
import { useSubjects } from '../../hooks/useSubjects';
import { SubjectSelect } from '../questions/SubjectSelect';
import { FormDialog } from '../ui';

const noBlueprintIndex = -1;

export function NewPaperDialog({ onClose }) {
  const { t, i18n } = useTranslation('papers');
  const navigate = useNavigate();
  const change = usePaperChange();
  const localizeName = useLocalizedName();
  const subjects = useSubjects().data ?? [];
  const blueprints = useBlueprints().data ?? [];
  const findSubject = (subjectCode) => subjects.find(({ code }) => code === subjectCode);
  const rules = [{ required: true, whitespace: true }];

  function listStructures(subject) {
    const options = blueprints.map((blueprint, index) => ({ blueprint, index }));
    return options
      .filter(({ blueprint }) => blueprint.subject === subject?.code)
      .map(({ blueprint, index }) => {
        const variant = subject.variants.find(({ code }) => code === blueprint.variant);
        const name = localizeName(variant?.name ?? subject.name);
        return { value: index, label: t('create.blueprint', { name }) };
      });
  }

  async function savePaper({ title, subject, blueprintIndex }) {
    const content = createPaperContent({
      title,
      subject: findSubject(subject),
      blueprint: blueprints[blueprintIndex],
      language: i18n.language,
    });
    const paper = await change(createPaper, content);
    navigate(`/papers/${paper.id}`, { state: { isSaved: true } });
  }

  return (
    <FormDialog
      title={t('create.title')}
      submitLabel={t('create.submit')}
      initialValues={{ blueprintIndex: noBlueprintIndex }}
      onSubmit={savePaper}
      onClose={onClose}
    >
      <Form.Item name="title" label={t('paperTitle')} rules={rules}>
        <Input autoFocus maxLength={100} />
      </Form.Item>
      <Form.Item noStyle dependencies={['subject']}>
        {(form) => (
          <>
            <Form.Item name="subject" label={t('subject')} rules={rules}>
              <SubjectSelect
                onChange={() => form.setFieldValue('blueprintIndex', noBlueprintIndex)}
              />
            </Form.Item>
            <Form.Item name="blueprintIndex" label={t('create.structure')} extra={t('create.hint')}>
              <Radio.Group
                vertical
                options={[
                  { value: noBlueprintIndex, label: t('create.byHand') },
                  ...listStructures(findSubject(form.getFieldValue('subject'))),
                ]}
              />
            </Form.Item>
          </>
        )}
      </Form.Item>
    </FormDialog>
  );
}
