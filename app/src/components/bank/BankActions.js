import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui';

/** The buttons beside the Question Bank's title. */
export function BankActions({ subjectCode }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="star-outline"
        label={t('title')}
        onPress={() => navigation.navigate('SavedQuestions')}
      />
      <IconButton
        icon="magnify"
        label={t('search:title')}
        onPress={() => navigation.navigate('Search', { subject: subjectCode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -10 },
});
