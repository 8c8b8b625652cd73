import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Card, SectionHeader, Text } from '../ui';

/** A card of figures under a `title` and the one sentence that explains them. */
export function ExplainedCard({ title, explanation, children }) {
  return (
    <Card style={styles.card}>
      <View>
        <SectionHeader title={title} />
        <Text variant="caption" color="textMuted">
          {explanation}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
