import { type ReactNode, type SyntheticEvent, useId, useRef } from 'react';

import { useWrite } from '../core/queries';
import { Failure } from './Failure';

interface Props {
  label: string;
  question: string;
  write: () => Promise<unknown>;
  done: string;
  /** Checks the dialog's fields, and says whether to go on. */
  validate?: () => Promise<boolean>;
  children: ReactNode;
}

/** A button whose write waits for an answer in a dialog. */
export function AskFirst({ label, question, write, done, validate, children }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const headingId = useId();
  const { mutate, isPending, error } = useWrite(write, done);
  const close = () => dialog.current?.close();

  async function submit(event: SyntheticEvent) {
    event.preventDefault();
    if (!validate || (await validate())) mutate(undefined, { onSuccess: close });
  }

  return (
    <>
      <button onClick={() => dialog.current?.showModal()}>{label}</button>
      <dialog ref={dialog} aria-labelledby={headingId} className="card narrow">
        <form className="stack" noValidate onSubmit={event => void submit(event)}>
          <h2 id={headingId}>{question}</h2>
          {children}
          <Failure error={error} />
          <div className="row">
            <button type="button" onClick={close}>
              Go back
            </button>
            <button className="primary" disabled={isPending}>
              {label}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
