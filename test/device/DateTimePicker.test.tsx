import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/services/device/DateTimePicker';

const SELECTED_DATE = new Date(2027, 2, 1);

function createProps() {
  return {
    mode: 'date',
    value: new Date(2027, 0, 8),
    accessibilityLabel: 'Due date',
    colorScheme: 'dark',
    accentColor: '#ff8a3d',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

if (Platform.OS === 'ios') {
  test('the inline picker reports a change and stays open', () => {
    const props = createProps();
    render(<DateTimePicker {...props} />);
    const nativeEvent = { timestamp: SELECTED_DATE.getTime() };
    fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent });
    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onClose).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue(undefined);
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss');

  beforeEach(() => jest.clearAllMocks());

  test('the dialog is not reopened by a new render', () => {
    render(<DateTimePicker {...createProps()} />);
    screen.rerender(<DateTimePicker {...createProps()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('a confirmed dialog calls the latest onChange and onClose', () => {
    const latestProps = createProps();
    render(<DateTimePicker {...createProps()} />);
    screen.rerender(<DateTimePicker {...latestProps} />);
    openDialog.mock.lastCall[0].onValueChange({}, SELECTED_DATE);
    expect(latestProps.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(latestProps.onClose).toHaveBeenCalledTimes(1);
  });

  test('a dismissed dialog closes without a change', () => {
    const props = createProps();
    render(<DateTimePicker {...props} />);
    openDialog.mock.lastCall[0].onDismiss();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    render(<DateTimePicker {...createProps()} />);
    screen.unmount();
    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
}
