import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasAnswerKey } from '../../domain/question';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { spacing } from '../../styles';
import { RichText } from '../richText/RichText';
import { BlankList } from './BlankList';
import { FeedbackPanel } from './FeedbackPanel';
import { OptionList } from './OptionList';
import { QuestionHeading } from './QuestionHeading';
import { WrittenAnswer } from './WrittenAnswer';

const answerInputs = {
  single: OptionList,
  multi: OptionList,
  fill: BlankList,
  written: WrittenAnswer,
};
const feedbackPreviewHeight = 200;

/** The scrolling part of QuestionView, which documents the props. */
export function QuestionBody({
  question,
  response,
  onChangeResponse,
  caption,
  attachments,
  feedback,
}) {
  const { scrollProps, contentProps, scrollIntoView } = useScrollIntoView();
  const feedbackRef = useRef(null);
  const showsFeedback = Boolean(feedback) && hasAnswerKey(question);
  const [showedFeedbackAtMount] = useState(showsFeedback);
  const AnswerInput = answerInputs[question.type];

  useEffect(() => {
    if (showsFeedback && !showedFeedbackAtMount) {
      scrollIntoView(feedbackRef.current, feedbackPreviewHeight);
    }
  }, [showsFeedback, showedFeedbackAtMount, scrollIntoView]);

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      testID="question-scroll"
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View {...contentProps} style={styles.content}>
        <QuestionHeading question={question} caption={caption} />
        <RichText text={question.stem} variant="stem" />
        <AnswerInput
          question={question}
          response={response}
          onChangeResponse={onChangeResponse}
          onFocusField={scrollIntoView}
          feedback={showsFeedback ? feedback : undefined}
        />
        {attachments}
        {showsFeedback && (
          <View ref={feedbackRef} collapsable={false}>
            <FeedbackPanel question={question} {...feedback} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});
