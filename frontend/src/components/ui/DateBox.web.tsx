import clsx from 'clsx';

import type { DateBoxProps } from './DateBox';
import { boxClasses } from './TextBox';

export function DateBox({ label, value, onChange, ...state }: DateBoxProps) {
  return (
    <input
      type="date"
      max="9999-12-31"
      aria-label={label}
      aria-invalid={state.invalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={clsx(
        boxClasses(state),
        'w-full text-[16px] text-ink outline-none focus-within:border-brand',
      )}
    />
  );
}
