import { ScrollView } from 'react-native';

import { createThemedStyles, radii, spacing, typography } from '../../styles';
import { Text } from '../ui';

const tabAsSpaces = '    ';

/** Code keeps its line breaks and indentation, and scrolls sideways instead of wrapping. */
export function CodeListing({ code }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.listing}
      contentContainerStyle={styles.content}
    >
      <Text style={typography.code}>{code.replaceAll('\t', tabAsSpaces)}</Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  listing: {
    flexGrow: 0,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { padding: spacing.md },
}));
