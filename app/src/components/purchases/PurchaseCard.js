import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { CourseArtwork } from '../courses/CourseArtwork';
import { Badge, Card, Decoration, Icon, Text } from '../ui';

/** A course that was bought or ordered. `badge` holds the props of its Badge. */
export function PurchaseCard({ course, caption, badge }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Course', { courseId: course.id })}
      style={styles.card}
    >
      <Decoration>
        <CourseArtwork
          subject={course.subject}
          coverUrl={course.coverUrl}
          iconSize={30}
          style={styles.artwork}
        />
      </Decoration>
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {course.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Badge {...badge} style={styles.badge} />
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  artwork: { width: 72, height: 72 },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
