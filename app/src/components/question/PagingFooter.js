import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button, IconButton } from '../ui';

/** A previous button, disabled without `onPrevious`, then `leading`, the main `action` and `children`. */
export function PagingFooter({ onPrevious, leading, action, children }) {
  const { t } = useTranslation('practice');
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="secondary"
        label={t('previous')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      {leading}
      <Button {...action} style={styles.main} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  main: { flex: 1 },
});
