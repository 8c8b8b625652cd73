import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Svg from 'react-native-svg';

import { press } from '../../testing/renderApp';
import { renderComponent } from '../../testing/renderComponent';
import { RichText } from './RichText';

const hidden = { includeHiddenElements: true };
const figureMarkup = `![A binary tree](/figures/${'a'.repeat(64)}.png)`;

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

function getFormulaStyle() {
  return screen.getByTestId('formula', hidden).props.style;
}

beforeEach(() => setFontScale(1));

test('reads a paragraph with a formula as one sentence', () => {
  renderComponent(<RichText text={'Evaluate $\\frac{x+1}{2}$ now.'} />);
  expect(screen.getByLabelText('Evaluate (x+1)/2 now.')).toBeOnTheScreen();
});

test('shows the source of a formula that fails', () => {
  renderComponent(<RichText text={'So $\\frac{1}{$ holds'} />);
  expect(screen.getByText('So $\\frac{1}{$ holds')).toBeOnTheScreen();
});

test('draws a tall bracket and an arrow in one Svg of whole points', () => {
  renderComponent(
    <RichText text={'$\\overrightarrow{AB}\\begin{pmatrix}1\\\\2\\\\3\\\\4\\end{pmatrix}$'} />,
  );
  const { width, height } = screen.UNSAFE_getByType(Svg).props;
  expect([width % 1, height % 1]).toEqual([0, 0]);
});

test('hangs the part of a formula below the baseline in its bottom margin', () => {
  renderComponent(<RichText text="$x$" />);
  const shallowMargin = getFormulaStyle().marginBottom;
  screen.rerender(<RichText text={'$\\frac{1}{x}$'} />);
  expect(getFormulaStyle().marginBottom).toBeGreaterThan(shallowMargin);
});

test('scales a formula with the text size setting', () => {
  renderComponent(<RichText text="$a+b+c$" />);
  const { width } = getFormulaStyle();
  setFontScale(1.5);
  expect(getFormulaStyle().width / width).toBeCloseTo(1.5, 1);
});

test('scrolls only the formula that is wider than the line', () => {
  renderComponent(<RichText text="$x$ and $a+b+c+d+e+f+g+h+i+j+k+l$" />);
  const layout = { width: 288 };
  fireEvent(screen.getByLabelText(/^x and/), 'layout', { nativeEvent: { layout } });
  expect(screen.getAllByTestId('wide-formula', hidden)).toHaveLength(1);
});

test('wraps a wide chain of equations at its relations', () => {
  renderComponent(<RichText text="$a+b+c+d=e+f+g+h=i+j+k+l$" />);
  const layout = { width: 288 };
  fireEvent(screen.getByLabelText(/^a\+b/), 'layout', { nativeEvent: { layout } });
  expect(screen.getAllByTestId('formula', hidden)).toHaveLength(3);
});

test('shows code with its indentation', () => {
  renderComponent(<RichText text={'```c\nif (a)\n\t*p = 1;\n```'} />);
  expect(screen.getByText(/\*p/).props.children).toBe('if (a)\n    *p = 1;');
});

test('shows the cells of a table', () => {
  renderComponent(<RichText text={'| Job | Time |\n|---|---|\n| P1 | $2^3$ |'} />);
  expect(screen.getByText('P1')).toBeOnTheScreen();
  expect(screen.getByLabelText('2^3')).toBeOnTheScreen();
});

test('opens a figure full screen', async () => {
  renderComponent(<RichText text={figureMarkup} />);
  await press('Enlarge: A binary tree');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('offers to load a missing figure again', async () => {
  const load = jest.fn(async () => 'file:///tree.png');
  load.mockRejectedValueOnce(new Error('Network is unreachable'));
  renderComponent(<RichText text={figureMarkup} />, { figureStore: { load } });
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Enlarge: A binary tree' })).toBeOnTheScreen();
});
