import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { matchBlank } from '../../domain/grading';
import { countBlanks, isMathsBlank, setBlankText } from '../../domain/question';
import { spacing } from '../../styles';
import { BlankField } from './BlankField';
import { SubmittedText } from './SubmittedText';

function getBlankStatus(question, blankIndex, text, feedback) {
  if (!feedback) return undefined;
  if (feedback.correct || matchBlank(question, blankIndex, text)) return 'correct';
  return feedback.correct === false ? 'wrong' : undefined;
}

/** The blanks of a fill-in. The symbol row follows the blank that last had the focus. */
export function BlankList({ question, response, onChangeResponse, onFocusField, feedback }) {
  const { t } = useTranslation('question');
  const [activeIndex, setActiveIndex] = useState(0);
  const inputsRef = useRef([]);
  const blankCount = countBlanks(question);

  function renderBlank(_, index) {
    const label = blankCount === 1 ? t('yourAnswer') : t('blank', { number: index + 1 });
    const text = response[index] ?? '';
    if (!onChangeResponse) {
      const status = getBlankStatus(question, index, text, feedback);
      return <SubmittedText key={index} label={label} text={text} status={status} />;
    }
    return (
      <BlankField
        key={index}
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        label={label}
        text={text}
        isMaths={isMathsBlank(question, index)}
        isActive={index === activeIndex}
        onChangeText={(value) => onChangeResponse(setBlankText(question, response, index, value))}
        onFocusField={(view) => {
          setActiveIndex(index);
          onFocusField(view);
        }}
        onNext={index < blankCount - 1 ? () => inputsRef.current[index + 1].focus() : undefined}
      />
    );
  }

  return <View style={styles.list}>{Array.from({ length: blankCount }, renderBlank)}</View>;
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
