import dayjs from 'dayjs';
import type { TimePickerProps } from '../../../mobile/src/device';
import SystemDialog from './SystemDialog';

export default function BrowserTimePicker({
  isVisible,
  date,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  if (!isVisible) {
    return null;
  }
  const day = dayjs(date).format('YYYY-MM-DD');
  return (
    <SystemDialog
      title="Choose a time"
      confirmLabel="Confirm"
      onConfirm={formData =>
        onConfirm(new Date(`${day}T${formData.get('time')}`))
      }
      onCancel={onCancel}
    >
      <input
        required
        type="time"
        name="time"
        aria-label="Time"
        defaultValue={dayjs(date).format('HH:mm')}
      />
    </SystemDialog>
  );
}
