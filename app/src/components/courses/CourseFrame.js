import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../../hooks/useRefresh';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Header, IconButton, PullToRefresh, Screen } from '../ui';
import { CourseArtwork } from './CourseArtwork';

const coverHeight = 164;
/** The offset at which the cover's lower edge reaches the header. */
const collapseOffset = coverHeight - 50;

/** A screen under a course's cover. Once the cover has scrolled away, a Header takes its place. */
export function CourseFrame({ course, footer, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const header = isCollapsed ? (
    <View style={styles.header}>
      <Header title={course.title} />
    </View>
  ) : (
    <IconButton
      icon="chevron-left"
      size={28}
      color="onHero"
      label={t('back')}
      onPress={() => navigation.goBack()}
      style={[styles.back, { top: insets.top + spacing.xs }, course.coverUrl && styles.backOnCover]}
    />
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
        refreshControl={<PullToRefresh onRefresh={refresh} progressViewOffset={insets.top} />}
      >
        <CourseArtwork
          subject={course.subject}
          coverUrl={course.coverUrl}
          iconSize={80}
          style={[styles.cover, { height: coverHeight + insets.top, paddingTop: insets.top }]}
        />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  back: { position: 'absolute', left: spacing.xs, zIndex: 1, borderRadius: radii.pill },
  backOnCover: { backgroundColor: colors.scrim },
  cover: { borderRadius: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
}));
