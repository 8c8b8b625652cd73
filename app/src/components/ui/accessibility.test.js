import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, PixelRatio } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes } from '../../styles';
import { renderComponent } from '../../testing/renderComponent';
import { FontScaleLimit, ProgressBar, Text, TextField, Touchable } from '.';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test('a control is at least a touch target high', () => {
  renderComponent(<Touchable aria-label="Open" />);

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: sizes.touchTarget });
});

test.each([
  [0.85, 2],
  [1, 2],
  [2, 4],
  [3, 4],
])('at a font scale of %d, a limit of two lines becomes %d', (fontScale, expectedLineCount) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(fontScale);

  renderComponent(<Text numberOfLines={2}>Title</Text>);

  expect(screen.getByText('Title')).toHaveProp('numberOfLines', expectedLineCount);
});

test.each([
  ['body', 2],
  ['section', 2],
  ['display', 1.2],
])('%s text grows by a factor of at most %d', (variant, expectedLimit) => {
  renderComponent(<Text variant={variant}>Title</Text>);

  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
});

test('a FontScaleLimit limits the text inside it', () => {
  renderComponent(
    <FontScaleLimit value={1.3}>
      <Text>Title</Text>
    </FontScaleLimit>,
  );

  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

test('live text is a native live region', () => {
  renderComponent(<Text aria-live="polite">5 hours</Text>);

  expect(screen.getByText('5 hours')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a field announces its error', () => {
  renderComponent(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test.each([
  [false, 'width'],
  [true, undefined],
])('with reduced motion %s, a progress bar animates %s', (prefersReducedMotion, expected) => {
  useReducedMotion.mockReturnValue(prefersReducedMotion);

  renderComponent(<ProgressBar progress={0.5} label="Progress" />);

  const [fill] = screen.getByRole('progressbar').children;
  expect(Object.assign({}, ...fill.props.style).transitionProperty).toBe(expected);
});
