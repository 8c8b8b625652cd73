import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { IconButton, Text } from '../ui';

/** The top row of the player: Back, an optional `title` and a `trailing` element. */
export function PlayerTitleBar({ title, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        size={28}
        color="onHero"
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="row" color="onHero" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1, marginRight: spacing.sm },
});
