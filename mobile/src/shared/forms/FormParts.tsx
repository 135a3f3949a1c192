import { useState } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';

import { Field, type FieldProps } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Tappable } from '../kit/Tappable';
import { COMMON } from '../wording';

interface OfForm<Values extends FieldValues, Parsed> {
  form: { control: Control<Values, unknown, Parsed> };
}

type Props<Values extends FieldValues, Parsed> = OfForm<Values, Parsed> &
  Omit<FieldProps, 'value'> & { name: Path<Values> };

export function FormText<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormPassword<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const [shown, setShown] = useState(false);
  const reveal = (
    <Tappable
      aria-label={shown ? COMMON.hidePassword : COMMON.showPassword}
      onPress={() => setShown(!shown)}>
      <Stack centred>
        <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} size={22} maxScale={2} />
      </Stack>
    </Tappable>
  );
  return (
    <FormText
      shape="line"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={reveal}
      {...props}
    />
  );
}

/** A refusal that belongs to no one field. It goes just above the form's button. */
export function FormProblem<Values extends FieldValues, Parsed>({ form }: OfForm<Values, Parsed>) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
