import type { VendorKind } from '../vendors';
import type { CategoryKey } from './proposal';

/**
 * How a kind of vendor is taken in a mixed account.
 * - `business`: of no use in private life, and so suggested.
 * - `either`: asked about, once it adds up.
 * - `everyday`: private, but a large amount is asked about.
 * - `private`: private whatever it costs, in a business account too.
 * - `household`: suggested for its own line of the tax.
 */
type Leaning = 'business' | 'either' | 'everyday' | 'private' | 'household';

type Treatment = [leaning: Leaning, ifBusiness: CategoryKey, atHome?: CategoryKey];

export const TREATMENTS: Record<VendorKind, Treatment> = {
  software: ['business', 'software'],
  advertising: ['business', 'advertising'],
  workMaterials: ['business', 'supplies'],
  workspace: ['business', 'rent'],
  businessInsurance: ['business', 'insurance'],
  dues: ['business', 'otherExpenses'],
  freelancers: ['business', 'contractors'],
  licenses: ['business', 'licenses'],

  apps: ['either', 'software'],
  materials: ['either', 'supplies'],
  office: ['either', 'office'],
  equipment: ['either', 'equipment'],
  equipmentRental: ['either', 'equipmentRental'],
  storage: ['either', 'rent'],
  travel: ['either', 'travel'],
  courses: ['either', 'education'],
  advisers: ['either', 'professional'],
  bankFees: ['either', 'bankFees'],
  payroll: ['either', 'wages'],
  insurance: ['either', 'insurance'],
  phone: ['either', 'utilities'],
  parking: ['either', 'parking'],

  meals: ['everyday', 'meals'],
  rides: ['everyday', 'travel'],
  generalShop: ['everyday', 'supplies'],
  leisure: ['everyday', 'supplies'],
  interest: ['everyday', 'interest'],
  fuel: ['everyday', 'car'],
  car: ['everyday', 'car'],

  groceries: ['private', 'supplies'],
  family: ['private', 'otherExpenses'],
  finance: ['private', 'otherExpenses'],
  // Only the interest in a mortgage payment counts, and a statement does not tell it.
  mortgage: ['household', 'mortgage', 'personalExpense'],
  rent: ['household', 'rent', 'homeRent'],
  utilities: ['household', 'utilities', 'homeUtilities'],
  homeInsurance: ['household', 'insurance', 'homeInsurance'],
  healthInsurance: ['household', 'insurance', 'healthPremiums'],
};

/** The costs of a home, health, a phone and a car have a step of their own. */
export const isLivingCost = (kind: VendorKind) =>
  TREATMENTS[kind][0] === 'household' ||
  ['insurance', 'phone', 'parking', 'fuel', 'car'].includes(kind);

export const POOLS: Partial<Record<VendorKind, string>> = {
  fuel: 'Fuel',
  car: 'Car insurance and upkeep',
  parking: 'Parking and tolls',
  bankFees: 'Bank fees',
};
