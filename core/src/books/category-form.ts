import * as z from 'zod';

import {
  categorySchema,
  derivedId,
  live,
  nameKey,
  textInput,
  type Books,
  type Category,
  type Draft,
  type EntryType,
} from '../model';

const row = categorySchema.shape;

const CAR_LINE = '9';
const MEALS_LINE = '24b';

const fields = z.object({
  name: textInput(row.name),
  kind: row.kind,
  business: row.business.unwrap(),
  schedule_line: z.string(),
  deductible_pct: z.enum(['0', '50', '100']),
  car_cost: row.car_cost.unwrap(),
});
export type CategoryFormValues = z.input<typeof fields>;

export const isCarLine = (line: string) => line === CAR_LINE;

export const usualDeductibleShare = (line: string) => (line === MEALS_LINE ? '50' : '100');

export const blankCategoryValues = (kind: EntryType, name = ''): CategoryFormValues => ({
  name,
  kind,
  business: true,
  schedule_line: kind === 'income' ? '1' : '27b',
  deductible_pct: '100',
  car_cost: false,
});

export const categoryValues = (category: Category): CategoryFormValues => ({
  name: category.name,
  kind: category.kind,
  business: category.business,
  schedule_line: category.schedule_line ?? '',
  deductible_pct: `${category.deductible_pct}`,
  car_cost: category.car_cost,
});

type Named = Pick<Category, 'kind' | 'name'>;

const namesakeIn = (categories: readonly Category[], { kind, name }: Named) =>
  categories.find((other) => other.kind === kind && nameKey(other.name) === nameKey(name));

/**
 * A name stays one category: a deleted one comes back, with any entries that it still has, and two
 * devices that each add the name add the same row.
 */
export function newCategory(
  { categories }: Books<'categories'>,
  typed: Omit<Draft<'categories'>, 'id'>,
): Draft<'categories'> {
  const deleted = namesakeIn(categories, typed);
  if (deleted) return { ...deleted, ...typed, archived: false, deleted_at: null };

  const ids = new Set(categories.map(({ id }) => id));
  let id = derivedId('category', typed.kind, nameKey(typed.name));
  // One that was renamed keeps its id.
  while (ids.has(id)) id = derivedId('category', id);
  return { ...typed, id, create_only: true };
}

/** Brings a category back, under another name if its own has been given away meanwhile. */
export function restoredCategory(
  { categories }: Books<'categories'>,
  category: Category,
): Category {
  const others = live(categories).filter(({ id }) => id !== category.id);
  const restored = { ...category, archived: false, deleted_at: null };
  for (let count = 2; namesakeIn(others, restored); count++)
    restored.name = `${category.name} ${count}`;
  return restored;
}

/** Checks the form for a new category, or for the `opened` one, and gives the row's fields. */
export const categoryFormSchema = ({ categories }: Books<'categories'>, opened?: Category) =>
  fields
    .superRefine(({ name, kind }, context) => {
      if (opened && nameKey(opened.name) === nameKey(name)) return;
      const twin = namesakeIn(live(categories), { kind, name });
      if (!twin) return;
      const message = `${twin.archived ? 'An archived' : 'Another'} category has this name`;
      context.addIssue({ code: 'custom', path: ['name'], message });
    })
    .transform(
      ({ schedule_line, deductible_pct, car_cost, ...rest }): Omit<Draft<'categories'>, 'id'> => ({
        ...rest,
        schedule_line: (rest.business && schedule_line) || null,
        deductible_pct: row.deductible_pct.parse(Number(deductible_pct)),
        car_cost: car_cost && (isCarLine(schedule_line) || schedule_line === opened?.schedule_line),
      }),
    );
