import { type ReactNode, useId } from 'react';

interface Control {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface Props {
  label: string;
  hint?: string;
  error?: { message?: string };
  children: (control: Control) => ReactNode;
}

export function Field({ label, hint, error, children }: Props) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-help` })}
      <p id={`${id}-help`} className={error ? 'fault' : 'quiet'}>
        {error?.message ?? hint}
      </p>
    </div>
  );
}
