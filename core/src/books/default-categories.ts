import { derivedId, type Draft, type EntryType } from '../model';

type Definition = Omit<Draft<'categories'>, 'id'>;

const income = (name: string, schedule_line: string): Definition => ({
  name,
  kind: 'income',
  schedule_line,
});

const expense = (name: string, schedule_line: string, more?: Partial<Definition>): Definition => ({
  name,
  kind: 'expense',
  schedule_line,
  ...more,
});

const outsideBusiness = (name: string, kind: EntryType): Definition => ({
  name,
  kind,
  business: false,
  deductible_pct: 0,
});

// A key decides its category's id, so a key never changes.
const DEFINITIONS = {
  clientWork: income('Client work', '1'),
  productSales: income('Product sales', '1'),
  otherIncome: income('Other business income', '6'),
  uncategorizedIncome: income('Uncategorized', '1'),
  personalIncome: outsideBusiness('Personal', 'income'),
  transferIn: outsideBusiness('Transfer', 'income'),
  salesTax: outsideBusiness('Sales tax collected', 'income'),

  advertising: expense('Advertising and marketing', '8'),
  car: expense('Car: fuel, repairs, insurance', '9', { car_cost: true }),
  parking: expense('Parking and tolls', '9'),
  fees: expense('Payment fees and commissions', '10'),
  contractors: expense('Contractors', '11'),
  equipment: expense('Equipment', '13'),
  insurance: expense('Business insurance', '15'),
  interest: expense('Loan and card interest', '16b'),
  professional: expense('Legal and accounting', '17'),
  office: expense('Office expenses', '18'),
  software: expense('Software and subscriptions', '18'),
  equipmentRental: expense('Equipment rental', '20a'),
  rent: expense('Rent and coworking', '20b'),
  repairs: expense('Repairs', '21'),
  supplies: expense('Supplies', '22'),
  licenses: expense('Licenses and business taxes', '23'),
  travel: expense('Travel', '24a'),
  meals: expense('Business meals', '24b', { deductible_pct: 50 }),
  utilities: expense('Phone, internet and utilities', '25'),
  education: expense('Courses and books', '27b'),
  bankFees: expense('Bank fees', '27b'),
  otherExpenses: expense('Other business expenses', '27b'),
  goodsSold: expense('Cost of goods sold', '4'),
  wages: expense('Employee wages', '26'),
  benefits: expense('Employee benefits', '14'),
  pensions: expense('Employee retirement plans', '19'),
  mortgage: expense('Business mortgage interest', '16a'),
  // Almost no freelancer needs these two lines, so they start out of the way.
  depletion: expense('Depletion', '12', { archived: true }),
  efficientBuildings: expense('Energy efficient buildings', '27a', { archived: true }),
  uncategorizedExpense: { name: 'Uncategorized', kind: 'expense', deductible_pct: 0 },
  personalExpense: outsideBusiness('Personal', 'expense'),
  transferOut: outsideBusiness('Transfer', 'expense'),
  homeRent: outsideBusiness('Home: rent or mortgage interest', 'expense'),
  homeUtilities: outsideBusiness('Home: utilities', 'expense'),
  homeInsurance: outsideBusiness('Home: insurance and upkeep', 'expense'),
  healthPremiums: outsideBusiness('Health insurance premiums', 'expense'),
} satisfies Record<string, Definition>;

type CategoryKey = keyof typeof DEFINITIONS;
const KEYS = Object.keys(DEFINITIONS) as CategoryKey[];

/** Ids are scoped to their user, so every account's default categories have these. */
export const CATEGORY_IDS = Object.fromEntries(
  KEYS.map((key) => [key, derivedId('category', key)]),
) as Record<CategoryKey, string>;

export const DEFAULT_CATEGORIES: readonly Draft<'categories'>[] = KEYS.map((key) => ({
  id: CATEGORY_IDS[key],
  ...DEFINITIONS[key],
}));

export const uncategorizedId = (type: EntryType) =>
  type === 'income' ? CATEGORY_IDS.uncategorizedIncome : CATEGORY_IDS.uncategorizedExpense;

export type HouseholdCost = 'home' | 'health';

/**
 * Private spending that the tax still counts, on a line of its own and never in Expenses. Its whole
 * amount counts, whatever an entry's business share says.
 */
export const HOUSEHOLD_COSTS: ReadonlyMap<string, HouseholdCost> = new Map([
  [CATEGORY_IDS.homeRent, 'home'],
  [CATEGORY_IDS.homeUtilities, 'home'],
  [CATEGORY_IDS.homeInsurance, 'home'],
  [CATEGORY_IDS.healthPremiums, 'health'],
]);

export const personalId = (type: EntryType) =>
  type === 'income' ? CATEGORY_IDS.personalIncome : CATEGORY_IDS.personalExpense;

export const transferId = (type: EntryType) =>
  type === 'income' ? CATEGORY_IDS.transferIn : CATEGORY_IDS.transferOut;

export const isUncategorized = (id: string) =>
  id === CATEGORY_IDS.uncategorizedIncome || id === CATEGORY_IDS.uncategorizedExpense;

export const isPersonalCategory = (id: string) =>
  id === CATEGORY_IDS.personalIncome || id === CATEGORY_IDS.personalExpense;

export const isTransferCategory = (id: string) =>
  id === CATEGORY_IDS.transferIn || id === CATEGORY_IDS.transferOut;
