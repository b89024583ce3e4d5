import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProblemText } from '../hooks/useProblemText';
import { space } from '../theme';
import { layout } from '../theme/layout';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface Props {
  label: string;
  /** Stands at the label's right, such as a counter. */
  aside?: ReactNode;
  hint?: string;
  /** A schema's message, such as `tooLong:30`. It replaces the hint. */
  problem?: string;
  children: ReactNode;
}

export function Field({ label, aside, hint, problem, children }: Props) {
  const problemText = useProblemText(problem);
  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <Text variant="note" color="body" style={layout.fill}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {problemText ? <ErrorText>{problemText}</ErrorText> : null}
      {hint && !problemText ? <Text variant="note">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
