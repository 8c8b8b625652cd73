import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { getOptionLetter, getOptionState, selectOption } from '../../domain/question';
import { Text } from '../ui';
import { OptionRow } from './OptionRow';

export function OptionList({ question, response, onChangeResponse, feedback }) {
  const { t } = useTranslation('question');
  const { haptics } = useServices();
  const isMulti = question.type === 'multi';

  function handleSelect(letter) {
    haptics.notifySelection();
    onChangeResponse(selectOption(question, response, letter));
  }

  return (
    <View role={isMulti ? 'group' : 'radiogroup'} style={styles.list}>
      {isMulti && (
        <Text variant="caption" color="textMuted">
          {t('multiHint')}
        </Text>
      )}
      {question.options.map((text, index) => {
        const letter = getOptionLetter(index);
        return (
          <OptionRow
            key={letter}
            letter={letter}
            text={text}
            isMulti={isMulti}
            isSelected={response.includes(letter)}
            state={getOptionState(question, response, letter, Boolean(feedback))}
            onPress={onChangeResponse && (() => handleSelect(letter))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
