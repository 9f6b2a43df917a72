import { Icon } from './Icon';

/** The box of a row that is a checkbox. */
export function Tick({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="checkbox" size={22} color="brand" />
  ) : (
    <Icon name="square-outline" size={22} />
  );
}
