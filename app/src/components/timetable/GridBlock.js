import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles';
import { Icon, Text, Touchable } from '../ui';
import { getHeight, getTop, maxGridFontScale } from './gridMetrics';

/** A tinted button over the minutes that `block` spans. */
export function GridBlock({ block, startHour, tone, text, icon, ...props }) {
  const { colors } = useTheme();
  const frame = {
    top: getTop(block.startMinute, startHour),
    height: getHeight(block.endMinute - block.startMinute),
  };
  return (
    <Touchable style={[styles.target, frame]} {...props}>
      <View style={[styles.surface, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Text
          weight="bold"
          color={`${tone}Text`}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxGridFontScale}
          style={styles.text}
        >
          {text}
        </Text>
        <Icon name={icon} size={16} color={`${tone}Text`} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: 0, right: 0, padding: 1 },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', borderRadius: 8 },
  text: { fontSize: 10, lineHeight: 14 },
});
