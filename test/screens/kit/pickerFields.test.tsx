import { Platform } from 'react-native';
import { Button } from '../../../src/components/Button';
import { DateField } from '../../../src/components/DateField';
import { TimeField } from '../../../src/components/TimeField';
import type { DateTimePickerProps } from '../../../src/types/device';
import { pressButton, renderWithUi } from './renderWithUi';

function DateTimePicker({ onChange }: DateTimePickerProps) {
  return <Button label="Pick" onPress={() => onChange(new Date(2027, 2, 9, 23, 45))} />;
}

const services = { DateTimePicker, clock: { now: () => new Date(2027, 0, 14, 12).getTime() } };

test('a date field reports the local calendar day', async () => {
  const onChange = jest.fn();
  await renderWithUi(<DateField label="Due" value="2027-01-20" onChange={onChange} />, services);
  await pressButton('Due: 20 Jan');
  await pressButton('Pick');
  expect(onChange.mock.calls).toEqual([['2027-03-09']]);
});

test('opening an empty date field selects today only on iOS', async () => {
  const onChange = jest.fn();
  await renderWithUi(<DateField label="Due" value={null} onChange={onChange} />, services);
  await pressButton('Due: Not set');
  expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['2027-01-14']] : []);
});

test('a time field reports the time as HH:mm', async () => {
  const onChange = jest.fn();
  await renderWithUi(<TimeField label="Start" value="10:00" onChange={onChange} />, services);
  await pressButton(/^Start: 10:00/);
  await pressButton('Pick');
  expect(onChange.mock.calls).toEqual([['23:45']]);
});
