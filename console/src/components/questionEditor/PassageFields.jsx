import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../ui';
import { PassageIndexField } from './PassageIndexField';
import { PassagePicker } from './PassagePicker';
import { RichTextField } from './RichTextField';

/** Writes a new passage, or joins the group of an existing one. */
export function PassageFields({ subjectCode, content, update }) {
  const { t } = useTranslation('questions');
  const [isPicking, setIsPicking] = useState(false);
  const pickButton = content.passage === '' && (
    <Button disabled={!subjectCode} onClick={() => setIsPicking(true)}>
      {t('passage.pick')}
    </Button>
  );
  return (
    <Panel title={t('sections.passage')} description={t('passage.optional')} actions={pickButton}>
      <RichTextField
        label={t('passage.text')}
        hint={t('passage.clozeHint')}
        minRows={2}
        value={content.passage}
        onChange={(passage) => update({ passage })}
      />
      {content.passage !== '' && (
        <PassageIndexField
          value={content.passageIndex}
          onChange={(passageIndex) => update({ passageIndex })}
        />
      )}
      {isPicking && (
        <PassagePicker
          subjectCode={subjectCode}
          onPick={({ text, questionCount }) =>
            update({ passage: text, passageIndex: questionCount + 1 })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Panel>
  );
}
