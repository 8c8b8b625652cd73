import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { renderComponent } from '../testing/renderComponent';
import { ChatComposer } from './chat/ChatComposer';
import { OptionRow } from './question/OptionRow';
import { TextField } from './ui';

function renderOnSmallPhone(element, fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320, fontScale } });
  renderComponent(element);
}

test.each([
  [1, 'nowrap'],
  [2, 'wrap'],
])('at a font scale of %d, an option’s row has a flexWrap of %s', (fontScale, expected) => {
  renderOnSmallPhone(<OptionRow letter="A" text="transformation" state="idle" />, fontScale);

  const { flexWrap = 'nowrap' } = StyleSheet.flatten(screen.getByRole('radio').props.style);

  expect(flexWrap).toBe(expected);
  expect(screen.getByText('transformation')).toBeOnTheScreen();
});

test.each([
  [1, 'Message the class…'],
  [2, 'Message…'],
])('at a font scale of %d, the chat’s placeholder is "%s"', (fontScale, expected) => {
  renderOnSmallPhone(<ChatComposer />, fontScale);

  expect(screen.getByPlaceholderText(expected)).toBeOnTheScreen();
});

test.each([
  [1, 120],
  [2, 186],
])('at a font scale of %d, a multiline field is at least %d high', (fontScale, minHeight) => {
  renderOnSmallPhone(<TextField multiline label="Note" />, fontScale);

  expect(screen.getByLabelText('Note')).toHaveStyle({ minHeight });
});
