import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { Button } from '../../../src/components/Button';
import { MenuSheet } from '../../../src/components/MenuSheet';
import { Screen } from '../../../src/components/Screen';
import { requestConfirmation } from '../../../src/stores/confirmationStore';
import { showToast } from '../../../src/stores/toastStore';
import { pressButton, renderWithUi } from './renderWithUi';

function MenuScreen({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
  const [selectedName, setSelectedName] = useState('');
  const confirmDeletion = () =>
    requestConfirmation({ title: 'Delete it?', confirmLabel: 'Yes' }).then(onResult);
  return (
    <Screen>
      <Button label="Open menu" onPress={() => setSelectedName('Pump')} />
      <MenuSheet
        title={selectedName}
        isOpen={selectedName !== ''}
        onClose={() => setSelectedName('')}
        items={[{ label: 'Delete', icon: 'trash', onPress: confirmDeletion }]}
      />
    </Screen>
  );
}

async function openMenu(onResult = jest.fn()) {
  await renderWithUi(<MenuScreen onResult={onResult} />);
  await pressButton('Open menu');
}

jest.useFakeTimers();

test('an open sheet hides the screen from screen readers', async () => {
  await openMenu();
  expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
});

test('a sheet keeps its content during the exit animation and is then unmounted', async () => {
  await openMenu();
  await pressButton('Close');
  expect(screen.getByText('Pump', { includeHiddenElements: true })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText('Pump', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['Yes', true],
  ['Cancel', false],
  ['Close', false],
])('"%s" resolves a confirmation opened from a menu to %s', async (label, expected) => {
  const onResult = jest.fn();
  await openMenu(onResult);
  await pressButton('Delete');
  await pressButton(label);
  expect(onResult.mock.calls).toEqual([[expected]]);
});

test('a confirmation resolves to false when its screen unmounts', async () => {
  const onResult = jest.fn();
  await openMenu(onResult);
  await pressButton('Delete');
  await screen.unmountAsync();
  expect(onResult.mock.calls).toEqual([[false]]);
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet', async () => {
    await openMenu();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });
}

describe('toast', () => {
  const undo = jest.fn();

  beforeEach(async () => {
    jest.clearAllMocks();
    await renderWithUi(<Screen />);
    act(() => showToast({ message: 'Archived', action: { label: 'Undo', onPress: undo } }));
  });

  test('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Archived');
  });

  test('runs its action and closes', async () => {
    await pressButton('Undo');
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Archived')).toBeNull();
  });

  test('closes after its timeout', async () => {
    expect(screen.getByText('Archived')).toBeOnTheScreen();
    await act(() => jest.runOnlyPendingTimersAsync());
    expect(screen.queryByText('Archived')).toBeNull();
  });
});
