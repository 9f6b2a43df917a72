import { editedFields, type OpenConflict } from '@bookkeeping/core/sync';

/** Shown beside what is contested, so that the user can tell which row this is. */
const IDENTIFYING = [
  ...['name', 'business_name', 'number', 'vendor', 'client_id', 'purpose', 'year'],
  ...['date', 'amount_cents', 'total_cents', 'miles', 'category_id'],
];

export const fieldsToChoose = ({ table, current, lost, contested }: OpenConflict) =>
  editedFields(table, current, lost).filter((field) => contested.includes(field));

export function fieldsThatStay({ current, lost, contested }: OpenConflict) {
  const stays = (field: string) => !contested.includes(field) || current[field] === lost[field];
  return IDENTIFYING.filter((field) => current[field] && stays(field));
}
