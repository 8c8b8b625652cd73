import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../ui';
import { SubmittedText } from './SubmittedText';

const maxWrittenLength = 5000;

/** The answer to a written question. It may stay empty, since most students write on paper. */
export function WrittenAnswer({ response: [text = ''], onChangeResponse, onFocusField }) {
  const { t } = useTranslation('question');
  const fieldRef = useRef(null);
  if (!onChangeResponse) {
    return text.trim() === '' ? null : <SubmittedText label={t('yourAnswer')} text={text} />;
  }
  return (
    <View ref={fieldRef} collapsable={false}>
      <TextField
        multiline
        label={t('yourAnswer')}
        placeholder={t('writtenPlaceholder')}
        value={text}
        maxLength={maxWrittenLength}
        onChangeText={(value) => onChangeResponse([value])}
        onFocus={() => onFocusField(fieldRef.current)}
        inputStyle={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the line being typed above the keyboard.
  input: { height: 168 },
});
