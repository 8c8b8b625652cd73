import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../styles';

/** Fills the rest of a row with `flexWrap: 'wrap'`, or a whole line of it when text is large. */
export function TextColumn({ style, ...props }) {
  const isLargeText = useIsLargeText();
  return <View style={[styles.column, isLargeText && styles.wholeLine, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  wholeLine: { minWidth: '100%' },
});
