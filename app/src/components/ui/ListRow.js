import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useIsLargeText } from '../../styles';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard. It starts with a plain `icon` or any `leading` element, and ends with a
 * `value` and a chevron. A `trailing` element replaces the chevron and lies outside the pressable
 * area, so it may be a control of its own. With large text the start is omitted, and `value` moves
 * under the title. A `value` longer than `valueLineCount` is truncated in the middle.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive = false,
  onPress,
  showsChevron = Boolean(onPress) && !trailing && !destructive,
  titleLineCount,
  titleWeight = subtitle ? 'semibold' : 'medium',
  titleStyle,
  valueLineCount,
  style,
  ...props
}) {
  const isLargeText = useIsLargeText();
  const Content = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress,
    'aria-label': [title, subtitle, value].filter(Boolean).join(', '),
  };
  const valueProps = valueLineCount && { numberOfLines: valueLineCount, ellipsizeMode: 'middle' };
  return (
    <View style={styles.row}>
      <Content style={[styles.content, style]} {...pressProps} {...props}>
        <Decoration>
          {icon && <Icon name={icon} size={22} color={destructive ? 'danger' : 'textMuted'} />}
          {leading}
        </Decoration>
        <View style={styles.text}>
          <Text
            variant="row"
            weight={titleWeight}
            color={destructive ? 'danger' : 'text'}
            numberOfLines={titleLineCount}
            style={titleStyle}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
          {value != null && isLargeText && (
            <Text color="textMuted" {...valueProps}>
              {value}
            </Text>
          )}
        </View>
        {value != null && !isLargeText && (
          <Text color="textMuted" align="right" style={styles.value} {...valueProps}>
            {value}
          </Text>
        )}
        {showsChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
      </Content>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '55%' },
});
