import { act, screen } from '@testing-library/react-native';
import { LoadingScreen } from '../../../src/components/LoadingScreen';
import { pressButton, renderWithUi } from './renderWithUi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a short read shows no spinner', async () => {
  await renderWithUi(<LoadingScreen />);

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a long read shows a spinner and a way back', async () => {
  const goBack = jest.fn();
  await renderWithUi(<LoadingScreen onBack={goBack} />);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('Back');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(goBack).toHaveBeenCalledTimes(1);
});
