import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { AppText } from '../../../src/components/AppText';
import { Button } from '../../../src/components/Button';
import { useAppearanceSetting } from '../../../src/hooks/settings/useAppearanceSetting';
import { darkPalette } from '../../../src/theme';
import { pressButton, renderWithUi } from './renderWithUi';

function AppearanceControl() {
  const { appearance, setAppearance } = useAppearanceSetting();
  return (
    <>
      <AppText>{appearance}</AppText>
      <Button label="Use dark" onPress={() => setAppearance('dark')} />
    </>
  );
}

const renderControl = () => renderWithUi(<AppearanceControl />, { preferences: AsyncStorage });

beforeEach(() => AsyncStorage.clear());

test('the appearance setting survives a restart', async () => {
  await renderControl();
  await pressButton('Use dark');
  screen.unmount();
  await renderControl();
  expect(screen.getByText('dark')).toHaveStyle({ color: darkPalette.text });
});

test('the appearance setting is applied to native UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderControl();
  await pressButton('Use dark');
  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

test('an unknown stored value falls back to the system setting', async () => {
  await AsyncStorage.setItem('appearance', 'sepia');
  await renderControl();
  expect(screen.getByText('system')).toBeOnTheScreen();
});
