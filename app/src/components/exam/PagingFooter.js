import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button, IconButton } from '../ui';

/** A previous button, disabled without `onPrevious`, beside the main `action`. */
export function PagingFooter({ onPrevious, action }) {
  const { t } = useTranslation('exam');
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="secondary"
        label={t('previous')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Button {...action} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  main: { flex: 1 },
});
