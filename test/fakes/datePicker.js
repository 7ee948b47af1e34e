import { createElement } from 'react';

/**
 * Renders a host element on which a test fires `dateChange`.
 * @param {import('../../src/context/services').DatePickerProps} props
 */
const FakeDatePicker = (props) => createElement('DatePicker', { testID: 'date-picker', ...props });

export default FakeDatePicker;
