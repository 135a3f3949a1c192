import { useWrite } from '../core/queries';
import { Failure } from './Failure';

interface Props {
  label: string;
  primary?: boolean;
  write: () => Promise<unknown>;
  done: string;
}

/** A write that needs no question first. */
export function WriteButton({ label, primary, write, done }: Props) {
  const { mutate, isPending, error } = useWrite(write, done);
  return (
    <>
      <button className={primary ? 'primary' : ''} disabled={isPending} onClick={() => mutate()}>
        {label}
      </button>
      <Failure error={error} />
    </>
  );
}
