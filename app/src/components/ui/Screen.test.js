import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { spacing } from '../../styles';
import { openKeyboard, windowMetrics } from '../../testing/device';
import { Screen } from './Screen';
import { Text } from './Text';

const { insets } = windowMetrics;
const footer = <Text>Footer</Text>;

function renderScreen(props) {
  render(
    <SafeAreaProvider initialMetrics={windowMetrics}>
      <Screen {...props} />
    </SafeAreaProvider>,
  );
}

test('a pinned footer clears the home indicator', () => {
  renderScreen({ footer });

  expect(screen.getByTestId('screen-footer')).toHaveStyle({
    paddingBottom: spacing.md + insets.bottom,
  });
});

test('a header takes over the top inset', () => {
  renderScreen({ header: <Text>Header</Text> });

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: 0 });
});

test('the footer rises to the top of the keyboard', async () => {
  renderScreen({ footer });

  await openKeyboard('screen', 300);

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 - insets.bottom });
});
