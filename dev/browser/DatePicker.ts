import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../frontend/src/shared/ports/device';
import { fromDay, toDay } from '../../frontend/src/shared/transforms/calendarDay';
import { askInSheet } from './askInSheet';

export function DatePicker({
  isOpen,
  date,
  minimumDate,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const ask = useEffectEvent(async () => {
    const answer = await askInSheet({
      title: labels.title,
      field: { type: 'date', value: toDay(date), min: toDay(minimumDate), max: '9999-12-31' },
      choices: { confirm: labels.confirm },
      cancelLabel: labels.cancel,
    });
    if (answer) {
      onConfirm(fromDay(answer.value));
    } else {
      onCancel();
    }
  });

  useEffect(() => {
    if (isOpen) {
      void ask();
    }
  }, [isOpen]);
  return null;
}
