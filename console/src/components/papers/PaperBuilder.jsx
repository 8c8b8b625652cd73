import { PlusOutlined } from '@ant-design/icons';
import { useMutation } from '@tanstack/react-query';
import { Button, Flex, Form } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { publishPaper, updatePaper } from '../../api/paperApi';
import { findWithheldQuestions, parseProblemFields, removeNulls } from '../../domain/paper';
import { useFeedback } from '../../hooks/useFeedback';
import { usePaperChange } from '../../hooks/usePapers';
import { ActionBar, UnsavedChangesGuard } from '../ui';
import { PaperDetailsPanel } from './PaperDetailsPanel';
import { PaperProblems } from './PaperProblems';
import { PaperStatus } from './PaperStatus';
import { SectionPanel } from './SectionPanel';
import { SectionQuestions } from './SectionQuestions';
import { WithheldKeysWarning } from './WithheldKeysWarning';

const emptySection = { name: '', type: 'single', points: 1, questions: [] };

/** Edits a StaffMockPaper. Totals update as the editor types; the server lists problems on save. */
export function PaperBuilder({ paper }) {
  const { t } = useTranslation('papers');
  const { showSuccess, showFormError } = useFeedback();
  const change = usePaperChange();
  const [form] = Form.useForm();
  // What the form is based on, which a background refresh of `paper` must not advance.
  const [saved, setSaved] = useState({ revision: paper.revision, content: paper.content });
  const [content, setContent] = useState(paper.content);
  const [questions, setQuestions] = useState(paper.questions);
  const isDirty = content !== saved.content;

  const saving = useMutation({
    async mutationFn({ shouldPublish }) {
      const update = { revision: saved.revision, content: removeNulls(content) };
      const { revision } = await change(updatePaper, paper.id, update);
      setSaved({ revision, content });
      if (shouldPublish) await change(publishPaper, paper.id);
    },
    onSuccess: (_, { shouldPublish }) => showSuccess(t(shouldPublish ? 'wasPublished' : 'saved')),
    onError(error) {
      if (error.code === 'mock_paper_incomplete') window.scrollTo({ top: 0 });
      showFormError(form, error);
    },
  });
  const isRefused = saving.error?.code === 'mock_paper_incomplete';
  const withheldQuestions = findWithheldQuestions(content.sections, paper.withheldQuestions);

  function savePaper(options) {
    // A failed validation shows beside its field.
    form.validateFields().then(
      () => saving.mutate(options),
      ({ errorFields }) => form.scrollToField(errorFields[0].name, { block: 'center' }),
    );
  }

  const renderSections = (fields, operations) => (
    <>
      {fields.map(({ key, name: index }) => (
        <SectionPanel key={key} sections={content.sections} index={index} operations={operations}>
          <SectionQuestions
            content={content}
            sectionIndex={index}
            questions={questions}
            withheldQuestions={withheldQuestions}
            onLoadQuestions={(added) => setQuestions((known) => [...known, ...added])}
          />
        </SectionPanel>
      ))}
      <Button icon={<PlusOutlined aria-hidden />} onClick={() => operations.add(emptySection)}>
        {t('addSection')}
      </Button>
    </>
  );

  return (
    <Form
      name="paper"
      form={form}
      layout="vertical"
      initialValues={paper.content}
      onValuesChange={() => setContent(form.getFieldsValue(true))}
    >
      <Flex vertical gap={16}>
        <PaperProblems
          problems={isRefused ? parseProblemFields(saving.error.fields) : paper.problems}
        />
        <WithheldKeysWarning questions={withheldQuestions} />
        <PaperDetailsPanel subjectCode={content.subject} />
        <Form.List name="sections">{renderSections}</Form.List>
        <ActionBar
          status={<PaperStatus content={content} withheldCount={withheldQuestions.length} />}
        >
          <Button
            type={paper.published ? 'primary' : 'default'}
            disabled={!isDirty || saving.isPending}
            onClick={() => savePaper({ shouldPublish: false })}
          >
            {t('save')}
          </Button>
          {!paper.published && (
            <Button
              type="primary"
              loading={saving.isPending}
              onClick={() => savePaper({ shouldPublish: true })}
            >
              {t('publish')}
            </Button>
          )}
        </ActionBar>
      </Flex>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Form>
  );
}
