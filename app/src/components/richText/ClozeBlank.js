import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../styles';
import { Text } from '../ui';

/** `{activeNumber, activeRef}`: the blank to highlight, and a ref that receives its view. */
export const ClozeContext = createContext({});

export function ClozeBlank({ number }) {
  const styles = useStyles();
  const { activeNumber, activeRef } = useContext(ClozeContext);
  const isActive = number === activeNumber;
  return (
    <View
      ref={isActive ? activeRef : undefined}
      collapsable={false}
      testID={isActive ? 'active-cloze-blank' : undefined}
      style={[styles.blank, isActive && styles.active]}
    >
      <Text variant="label" color={isActive ? 'onPrimary' : 'primaryText'} align="center" tabular>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  blank: {
    minWidth: 44,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
    backgroundColor: colors.primarySoft,
  },
  active: { backgroundColor: colors.primary },
}));
