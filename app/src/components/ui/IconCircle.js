import { getInitial } from '@ashore/common/getInitial.js';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted circle that holds `icon`, or the initial of `name` as an avatar. */
export function IconCircle({ icon, name, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.54} color={tone} />
      ) : (
        <Text
          weight="bold"
          color={`${tone}Text`}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {getInitial(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
