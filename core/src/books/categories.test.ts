import { expect, test } from 'vitest';

import { makeBooks, makeRow } from '../testing';
import {
  archiveCategory,
  categoryRemoval,
  categoryUses,
  choosableCategories,
  listCategories,
} from './categories';
import {
  blankCategoryValues,
  categoryFormSchema,
  categoryValues,
  newCategory,
  restoredCategory,
} from './category-form';
import { CATEGORY_IDS } from './default-categories';
import { SCHEDULE_LINES } from './schedule-c';
import { checking, openBookkeeper } from './testing';

const { car, fees, meals, office, rent, transferOut, travel, wages } = CATEGORY_IDS;
const DELETED = { deleted_at: '2026-03-02T00:00:00Z' };

test('a category that anything needs can be archived, but not deleted', () => {
  const uses = categoryUses(
    makeBooks({
      entries: [
        makeRow('entries', { category_id: office }),
        makeRow('entries', { splits: [{ category_id: meals, amount_cents: 100 }] }),
        makeRow('entries', { category_id: travel, ...DELETED }),
      ],
      rules: [makeRow('rules', { category_id: rent })],
    }),
  );
  const removals = (...ids) => ids.map((id) => categoryRemoval(id, uses.get(id)));
  expect(removals(office, meals, rent, fees)).toEqual(Array(4).fill('archive'));
  expect(removals(travel, wages)).toEqual(['delete', 'delete']);
  expect(removals(transferOut, CATEGORY_IDS.uncategorizedIncome)).toEqual(['none', 'none']);
});

test('a deleted category shows as archived while an entry still uses it', () => {
  const [used, unused] = [makeRow('categories', DELETED), makeRow('categories', DELETED)];
  const books = makeBooks({
    categories: [used, unused],
    entries: [makeRow('entries', { category_id: used.id })],
  });
  expect(listCategories(books, categoryUses(books))).toEqual([{ ...used, archived: true }]);
  expect(choosableCategories(books, 'expense')).toEqual([]);
  expect(choosableCategories(books, 'expense', used.id)).toEqual([used]);
});

test('business categories are offered first, and Uncategorized last', () => {
  expect(choosableCategories(makeBooks(), 'income').map(({ name }) => name)).toEqual([
    'Client work',
    'Other business income',
    'Product sales',
    'Personal',
    'Sales tax collected',
    'Transfer',
    'Uncategorized',
  ]);
});

test('a name is used once for each kind', () => {
  const check = (kind, name) =>
    categoryFormSchema(makeBooks()).safeParse(blankCategoryValues(kind, name)).error?.issues[0]
      .message;
  expect(check('expense', ' travel ')).toBe('Another category has this name');
  expect(check('expense', 'Depletion')).toBe('An archived category has this name');
  expect(check('expense', ' ')).toBe('Required');
  expect(check('income', 'Travel')).toBeUndefined();
});

test('every default category is on a known line, and saves unchanged', () => {
  const books = makeBooks();
  for (const category of books.categories) {
    const saved = categoryFormSchema(books, category).parse(categoryValues(category));
    expect({ ...category, ...saved }).toEqual(category);
    if (category.schedule_line)
      expect(SCHEDULE_LINES.map(({ line }) => line)).toContain(category.schedule_line);
  }
});

test('a category that moves off the car line stops being a car cost', () => {
  const books = makeBooks();
  const opened = books.categories.find(({ id }) => id === car);
  const moved = { ...categoryValues(opened), schedule_line: '22' };
  expect(categoryFormSchema(books, opened).parse(moved).car_cost).toBe(false);
});

test('a name that is added again, here or on another device, is the same category', () => {
  const add = (name, ...categories) => newCategory({ categories }, { kind: 'expense', name });
  const props = makeRow('categories', add('Props'));
  expect(add(' PROPS').id).toBe(props.id);
  expect(add('Props', { ...props, name: 'Sets' }).id).not.toBe(props.id);

  const deleted = makeRow('categories', { kind: 'expense', name: 'Props', ...DELETED });
  expect(add('props', deleted)).toMatchObject({ id: deleted.id, deleted_at: null });
  expect(restoredCategory({ categories: [props, deleted] }, deleted).name).toBe('Props 2');
});

test('an archived category keeps what its rule filed, and takes nothing more', async () => {
  const keeper = await openBookkeeper();
  await keeper.save({ rules: [makeRow('rules', { contains: 'Inkloom', category_id: office })] });
  await keeper.take(checking(['03-02', 'INKLOOM MARCH', -20]));
  const category = keeper.books().categories.find(({ id }) => id === office);
  await keeper.save(archiveCategory(keeper.books(), category));
  await keeper.take(checking(['04-02', 'INKLOOM APRIL', -30]));

  expect(keeper.row('APRIL').reviewed).toBe(false);
  expect(keeper.totals()).toEqual([0, 2000]);
});
