import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Card, IconCircle, Text } from '../ui';

export function TeacherComment({ label, comment, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconCircle icon="comment-edit-outline" size={32} />
      <View style={styles.text}>
        <Text variant="badge" color="textMuted">
          {label}
        </Text>
        <Text>{comment}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
