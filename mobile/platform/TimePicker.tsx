import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { TimePickerProps } from '../src/device';
import { colors } from '../src/theme';

export default function TimePicker(props: TimePickerProps) {
  return (
    <DateTimePickerModal
      {...props}
      mode="time"
      buttonTextColorIOS={colors.accent}
    />
  );
}
