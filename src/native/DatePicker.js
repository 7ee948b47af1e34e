import NativeDatePicker from 'react-native-date-picker';

/**
 * Always inline: the library's `modal` needs the iOS module provider that patches/ removes.
 * @param {import('../context/services').DatePickerProps} props
 */
const DatePicker = ({ date, onDateChange, locale, minimumDate, maximumDate }) => (
  <NativeDatePicker
    mode="date"
    date={date}
    onDateChange={onDateChange}
    locale={locale}
    minimumDate={minimumDate}
    maximumDate={maximumDate}
  />
);

export default DatePicker;
