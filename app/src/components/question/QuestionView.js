import { StyleSheet, View } from 'react-native';

import { PassagePane } from './PassagePane';
import { QuestionBody } from './QuestionBody';

/**
 * One question of any shape, for practice, homework and mock exams. It is controlled, fills its
 * parent and scrolls by itself. Keep it mounted between questions, with no `key`, so that a shared
 * passage keeps its position.
 *
 * @param {object} props
 * @param {object} props.question The API's Question. Its answer key may be absent.
 * @param {string[]} props.response Option letters, one text for each blank, or one written answer.
 * @param {(response: string[]) => void} [props.onChangeResponse] Without it the view is read-only.
 * @param {string} [props.caption] Shown beside the question type, such as the chapter's name.
 * @param {import('react').ReactNode} [props.attachments] Shown under the answer, such as its photos.
 * @param {{correct?: boolean, selfMarkedPoints?: number, isSelfMarking?: boolean,
 *   title?: string, footer?: import('react').ReactNode}} [props.feedback] Shows the answer key and explanation,
 *   with a verdict when `correct` is set. `title` replaces the verdict's text.
 */
export function QuestionView(props) {
  const { id, passage, passageIndex } = props.question;
  return (
    <View style={styles.view}>
      {passage && <PassagePane key={passage.id} text={passage.text} passageIndex={passageIndex} />}
      <QuestionBody key={id} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
