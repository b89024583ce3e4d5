import { countCharacters } from '@meguri/domain/text/characters';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Counter } from './Counter';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  /** Shows a counter. */
  limit?: number;
}

/** A labelled text field of a react-hook-form form, with its problem beneath it. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  limit,
  ...props
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const text = String(field.value);
  return (
    <Field
      label={props.label}
      hint={hint}
      problem={fieldState.error?.message}
      aside={limit !== undefined && <Counter count={countCharacters(text)} limit={limit} />}
    >
      <Input
        {...props}
        ref={field.ref}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
