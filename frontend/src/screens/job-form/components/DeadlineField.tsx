import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Field } from '../../../shared/components/Field';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useSession } from '../../../shared/hooks/useSession';
import { currentLocale } from '../../../shared/i18n';
import { colors, radius, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { fromDay, toDay, today } from '../../../shared/transforms/calendarDay';

interface Props {
  /** Empty until one is chosen. */
  day: string;
  onChange: (day: string) => void;
  problem?: string;
}

export function DeadlineField({ day, onChange, problem }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('jobs.deadline');
  const shown = day ? t('common.date', { date: fromDay(day) }) : t('jobs.form.chooseDay');
  const earliest = today();

  return (
    <Field label={label} problem={problem}>
      <Touchable
        label={`${label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[layout.row, styles.field, problem !== undefined && styles.invalid]}
      >
        <Text color={day ? 'title' : 'secondary'} style={layout.fill}>
          {shown}
        </Text>
        <Calendar size={sizes.smallIcon} color={colors.secondary} />
      </Touchable>
      <DatePicker
        isOpen={isOpen}
        date={fromDay(day > earliest ? day : earliest)}
        minimumDate={fromDay(earliest)}
        locale={currentLocale()}
        labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
        onConfirm={date => {
          setIsOpen(false);
          onChange(toDay(date));
        }}
        onCancel={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.error },
});
