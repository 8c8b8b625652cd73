import { Fragment } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A sheet that picks one of `options: [{value, label, description?, icon?}]` and then closes. */
export function OptionSheet({ visible, title, options, value, onChange, onClose }) {
  const hasDescriptions = options.some((option) => option.description);

  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              icon={option.icon}
              title={option.label}
              titleWeight={hasDescriptions ? 'semibold' : 'medium'}
              subtitle={option.description}
              showsChevron={false}
              trailing={option.value === value && <Icon name="check" color="primary" />}
              onPress={() => selectOption(option)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
