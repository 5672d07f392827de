import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Text } from '@/components/ui/Text';
import { evaluate } from '@/core/expression/evaluate';
import { fillEmptyLibrary } from '@/dev/sample';
import { keys, launch, see, tap } from './app';

jest.mock('@/core/expression/evaluate', () => {
  const actual = jest.requireActual('@/core/expression/evaluate');
  return { ...actual, evaluate: jest.fn(actual.evaluate) };
});
jest.mock('@/components/ui/Text', () => {
  const actual = jest.requireActual('@/components/ui/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});

test.each([20, 2000])(
  'among %d lines, a key redraws the active row and the footer, and evaluates no other line',
  async (count) => {
    await fillEmptyLibrary(AsyncStorage, 1, count);
    await launch();
    await tap('calculation-row');
    const name = screen.getAllByTestId('line-name')[2];
    const box = screen.getAllByTestId('line-check')[2];
    if (box.props.accessibilityState.checked) await tap(box);
    await tap(name);
    keys('C4');

    jest.clearAllMocks();
    keys('2');
    expect(evaluate.mock.calls).toEqual([['42']]);
    const drawn = new Set(Text.mock.calls.map(([props]) => props.children));
    expect(drawn).toEqual(new Set(['2', name.props.children, '$42.00', see('total').props.children]));
  },
);
