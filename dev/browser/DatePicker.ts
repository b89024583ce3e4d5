import { formatISO, parseISO } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../frontend/src/shared/ports/device';
import { askInSheet } from './askInSheet';

const toDay = (date: Date) => formatISO(date, { representation: 'date' });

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
      onConfirm(parseISO(answer.value));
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
