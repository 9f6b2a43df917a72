// Writes core's list of US brands from the npm package name-suggestion-index.
// The package is 90 MB, so it is fetched for this run and is no dependency.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PACKAGE = 'name-suggestion-index@9.0.20261121';
const DATA = new URL('../core/src/books/vendors/data/', import.meta.url);

/** OpenStreetMap's tags for each kind of vendor. A brand of two kinds takes the first. */
const TAGS = {
  generalShop: 'department_store variety_store wholesale',
  groceries: 'alcohol beverages butcher dairy frozen_food greengrocer supermarket',
  fuel: 'charging_station convenience fuel',
  meals:
    'bakery bar cafe chocolate coffee confectionery deli fast_food ice_cream pastry pub restaurant tea',
  family:
    'chemist childcare cinema clinic dentist doctors hearing_aids hospital kindergarten laboratory optician pharmacy physiotherapist prep_school theme_park toys veterinary',
  phone: 'mobile_phone telecommunication',
  materials:
    'country_store craft doityourself electrical flooring hairdresser_supply hardware paint tiles trade',
  office: 'copyshop post_office stationery',
  equipment: 'camera computer electronics musical_instrument',
  equipmentRental: 'plant_hire',
  storage: 'storage_rental',
  travel: 'car_rental hostel hotel motel rental',
  advisers: 'tax_advisor',
  insurance: 'insurance',
  mortgage: 'mortgage',
  finance: 'financial_advisor money_lender money_transfer',
  car: 'car car_parts car_repair car_wash tyres',
  leisure: `baby_goods bag beauty bed bicycle books bowling_alley cannabis charity clothes cosmetics dry_cleaning
    fashion_accessories fitness_centre furniture gift hairdresser houseware interior_decoration jewelry massage
    nutrition_supplements outdoor party perfumery pet second_hand shoes sports sports_centre trampoline_park video_games`,
};

function fetchPackage() {
  const folder = mkdtempSync(join(tmpdir(), 'brands-'));
  const run = (command, ...args) =>
    execFileSync(command, args, { cwd: folder, encoding: 'utf8', maxBuffer: Infinity });
  try {
    const archive = run('npm', 'pack', '--silent', PACKAGE).trim();
    const read = (path) => run('tar', '-xzOf', archive, `package/${path}`);
    return { index: JSON.parse(read('dist/json/nsi.min.json')).nsi, licence: read('LICENSE.md') };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** "001" is the whole world. */
const isInUs = ({ locationSet: { include = [], exclude = [] } }) =>
  include.some((place) => /^(us|conus|001)(-|$)/i.test(place)) && !exclude.includes('us');

const { index, licence } = fetchPackage();
const taken = new Set();

function namesOf(tags) {
  const wanted = tags.split(/\s+/);
  return Object.entries(index)
    .filter(([path]) => path.startsWith('brands/') && wanted.includes(path.split('/')[2]))
    .flatMap(([, { items }]) => items.filter(isInUs))
    .flatMap(({ tags }) => [tags.brand, tags.short_name])
    .filter((name) => name && /^[ -+\--~À-ÿ’]{3,}$/.test(name))
    .filter((name) => !taken.has(name.toLowerCase()) && taken.add(name.toLowerCase()))
    .sort()
    .join(',');
}

const names = Object.fromEntries(Object.entries(TAGS).map(([kind, tags]) => [kind, namesOf(tags)]));
// The licence asks to go wherever the names go, so it is part of the data.
writeFileSync(
  new URL('brands.json', DATA),
  `${JSON.stringify({ source: PACKAGE, licence, names }, null, 2)}\n`,
);
console.log(`${taken.size} brands`);
