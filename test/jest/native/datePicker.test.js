import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The library's JavaScript runs; it reads its native module when it is imported.
NativeModules.RNDatePicker = { addListener: jest.fn(), removeListeners: jest.fn() };
const { default: DatePicker } = require('../../../src/native/DatePicker');

const getNativeView = () => screen.UNSAFE_getByType('RNDatePicker');
const date = new Date(2027, 0, 11);

test('shows an inline picker of dates in the given locale', () => {
  render(<DatePicker date={date} locale="fr" onDateChange={jest.fn()} />);

  expect(getNativeView().props).toMatchObject({ mode: 'date', locale: 'fr' });
});

test('reports the chosen date', () => {
  const onDateChange = jest.fn();
  const chosenDate = new Date(2027, 0, 12);
  render(<DatePicker date={date} locale="en" onDateChange={onDateChange} />);

  fireEvent(getNativeView(), 'change', { nativeEvent: { timestamp: chosenDate.getTime() } });

  expect(onDateChange).toHaveBeenCalledWith(chosenDate);
});
