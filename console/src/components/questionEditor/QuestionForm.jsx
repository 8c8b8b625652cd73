import { Form, Segmented } from 'antd';
import { useTranslation } from 'react-i18next';
import { changeType, isChoice, listMissingFields, questionTypes } from '../../domain/question';
import { useConfirm } from '../../hooks/useConfirm';
import { Panel } from '../ui';
import { BlankFields } from './BlankFields';
import { DetailFields } from './DetailFields';
import { EditorLayout } from './EditorLayout';
import { OptionFields } from './OptionFields';
import { PassageFields } from './PassageFields';
import { RichTextField } from './RichTextField';

/**
 * The fields of every question shape beside a live preview. It is controlled and saves nothing:
 * make `content` with createContent, check it with listMissingFields and send toRequestContent.
 *
 * @param {object} props
 * @param {boolean} [props.showsErrors] Marks the missing fields, as after a refused submit.
 * @param {React.ReactNode} [props.passagePanel] Replaces the passage's fields.
 * @param {React.ReactNode} [props.children] More fields for the Details card.
 */
export function QuestionForm({
  subjectCode,
  content,
  onChange,
  showsErrors,
  passagePanel,
  children,
}) {
  const { t } = useTranslation('questions');
  const confirm = useConfirm();
  const missingFields = showsErrors ? listMissingFields(content) : [];
  const update = (changes) => onChange({ ...content, ...changes });
  const fieldProps = { content, update, missingFields };

  function requestTypeChange(type) {
    const applyType = () => onChange(changeType(content, type));
    const hasInput = [...content.options, ...content.answer].some(Boolean);
    if (isChoice(type) === isChoice(content.type) || !hasInput) {
      applyType();
      return;
    }
    confirm({
      title: t('form.changeTypeTitle'),
      message: t('form.changeTypeMessage'),
      actionLabel: t('form.changeType'),
      onConfirm: applyType,
    });
  }

  return (
    <EditorLayout content={content}>
      <Panel title={t('question')} description={t('form.markupHint')}>
        <Form.Item>
          <Segmented
            block
            aria-label={t('type')}
            value={content.type}
            onChange={requestTypeChange}
            options={questionTypes.map((value) => ({ value, label: t(`types.${value}`) }))}
          />
        </Form.Item>
        <RichTextField
          label={t('sections.stem')}
          value={content.stem}
          onChange={(stem) => update({ stem })}
          isMissing={missingFields.includes('stem')}
        />
        {isChoice(content.type) && <OptionFields {...fieldProps} />}
        {content.type === 'fill' && <BlankFields {...fieldProps} />}
        {content.type === 'written' && (
          <RichTextField
            label={t('form.modelAnswer')}
            value={content.answer[0]}
            onChange={(modelAnswer) => update({ answer: [modelAnswer] })}
            isMissing={missingFields.includes('answer')}
          />
        )}
        <RichTextField
          label={t('sections.explanation')}
          value={content.explanation}
          onChange={(explanation) => update({ explanation })}
        />
      </Panel>
      {passagePanel ?? (
        <PassageFields subjectCode={subjectCode} content={content} update={update} />
      )}
      <Panel title={t('form.details')}>
        <DetailFields subjectCode={subjectCode} content={content} update={update} />
        {children}
      </Panel>
    </EditorLayout>
  );
}
