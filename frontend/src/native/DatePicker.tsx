import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../shared/ports/device';
import { colors } from '../shared/theme';

/** Android's dialog names months in the device's language, whatever `locale` says. */
export function DatePicker({ isOpen, labels, ...props }: DatePickerProps) {
  return (
    <DateTimePickerModal
      {...props}
      mode="date"
      isVisible={isOpen}
      accessibilityLabel={labels.title}
      confirmTextIOS={labels.confirm}
      cancelTextIOS={labels.cancel}
      buttonTextColorIOS={colors.accentText}
      positiveButton={{ label: labels.confirm }}
      negativeButton={{ label: labels.cancel }}
    />
  );
}
