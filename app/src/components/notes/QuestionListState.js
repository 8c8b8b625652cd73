import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles';

/** The scrolling frame of the skeleton, empty or error state that stands in for a QuestionList. */
export function QuestionListState(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
