import { createThemedStyles, radii, spacing, typography } from '../../styles';
import { Text } from '../ui';
import { SideScroller } from './SideScroller';

const tabAsSpaces = '    ';

/** Code keeps its line breaks and indentation, and scrolls sideways instead of wrapping. */
export function CodeListing({ code }) {
  const styles = useStyles();
  return (
    <SideScroller style={styles.listing} contentContainerStyle={styles.content}>
      <Text style={typography.code}>{code.replaceAll('\t', tabAsSpaces)}</Text>
    </SideScroller>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  listing: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { padding: spacing.md },
}));
