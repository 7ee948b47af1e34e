import { format, parseISO } from 'date-fns';

const style = { font: '18px Figtree-Regular', margin: '16px 0', padding: 16 };

const formatDate = (date) => date && format(date, 'yyyy-MM-dd');

/**
 * Stands in for the native date picker.
 * @param {import('../../src/context/services').DatePickerProps} props
 */
const DateInput = ({ date, onDateChange, minimumDate, maximumDate }) => (
  <input
    type="date"
    aria-label="Date"
    style={style}
    value={formatDate(date)}
    min={formatDate(minimumDate)}
    max={formatDate(maximumDate)}
    onChange={({ target }) => target.value && onDateChange(parseISO(target.value))}
  />
);

export default DateInput;
