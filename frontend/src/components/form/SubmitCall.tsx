import { Button, Notice } from '../ui';
import type { ButtonProps } from '../ui/Button';

interface SubmitCallProps extends ButtonProps {
  call: { error: Error | null; isPending: boolean };
}

/** The button of a form that calls the server, beneath the reason that the last call failed. */
export function SubmitCall({ call, ...button }: SubmitCallProps) {
  return (
    <>
      {call.error && <Notice tone="negative" message={call.error.message} />}
      <Button busy={call.isPending} {...button} />
    </>
  );
}
