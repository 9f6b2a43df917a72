// People often type what the money was for, such as "Lunch", where the bank prints who got it.
import type { Party } from './party';
import { wordSet } from './words';
import { remembering } from '../../model';

/** What people call a kind of purchase, and the words that its line or the bank's category has. */
const purchase = (typed: string, printed: string) => ({
  typed: wordSet(typed),
  printed: new RegExp(`\\b(${[...wordSet(printed)].join('|')})s?(?![a-z])`, 'i'),
});

const MEAL = purchase(
  'breakfast brunch coffee dinner drinks food lunch meal restaurant snack',
  `bakery bar bbq bistro burger cafe chipotle coffee deli diner dining dunkin grill kitchen mcdonald
   panera pizza pub ramen restaurant starbuck subway sushi taco taqueria tavern thai tst`,
);

const PURCHASES = [
  MEAL,
  purchase(
    'diesel fuel gas gasoline',
    `arco bp chevron citgo conoco exxon exxonmobil fuel gas gasoline marathon mobil quiktrip
     racetrac sheetz shell sinclair speedway sunoco texaco valero wawa`,
  ),
  purchase('meter parking', 'garage impark laz meter parking parkmobile paybyphone spothero'),
  purchase('toll', 'ezpass fastrak sunpass toll tollway turnpike txtag zpass'),
  purchase('mail postage shipping stamp', 'dhl fedex postage postal shippo stamp ups usps'),
  purchase('cab ride rideshare taxi', 'cab curb lyft taxi uber'),
  purchase('bus fare train transit', 'amtrak bart greyhound mbta metro mta transit ventra'),
  purchase('airfare flight plane', 'air airfare airline airway delta jetblue southwes united'),
  purchase('hotel lodging motel', 'airbnb hilton hotel hyatt inn lodging marriott motel suite'),
  purchase('cell cellphone phone', 'at&t att t-mobile tmobile verizon vzwrlss wireless'),
];

/** Other things that are bought or sold. */
const THINGS = wordSet(`
  accountant ad advertising balance battery book bookkeeping cable card charger class cleaning coaching
  commission computer conference consulting copies course deliveries delivery deposit design
  domain due editing electric electricity equipment event fabric fee flyer gear gift gig groceries
  hardware headshot hosting ink insurance job laptop lesson license logo lumber material membership
  monitor packaging paint paper part photography portrait print printer printing project prop rent
  rental repair retainer sale session shoot software storage supplies ticket tip toner tool travel
  tutoring utilities website wedding wifi work workshop
`);
const QUALIFIERS = wordSet(`
  airport and art bill business car client family freelance misc monthly new office photo studio team
  trip truck van web
`);
/** What follows one of these says who, where or why. */
const LINKS = wordSet('at for from in on to w with');

const isIn = (list: ReadonlySet<string>, word: string) =>
  list.has(word) || (word.endsWith('s') && list.has(word.slice(0, -1)));

const isThing = (word: string) =>
  isIn(THINGS, word) || PURCHASES.some(({ typed }) => isIn(typed, word));

function subjectOf({ words }: Party): readonly string[] {
  const link = words.findIndex((word) => LINKS.has(word));
  return link > 0 ? words.slice(0, link) : words;
}

/** "Airport parking" and "Lunch with Dana" are descriptions, but "Pellam Parking" is a name. */
export const isDescription = remembering((party: Party): boolean => {
  const words = subjectOf(party);
  return words.some(isThing) && words.every((word) => isThing(word) || isIn(QUALIFIERS, word));
});

const speaksOf = (party: Party, { typed }: typeof MEAL) =>
  subjectOf(party).some((word) => isIn(typed, word));

export const describesMeal = (party: Party) => isDescription(party) && speaksOf(party, MEAL);

/** Whether a bank's words bear a description out, as "SHELL OIL" does "Gas". */
export const bearsOut = (text: string, description: Party) =>
  PURCHASES.some((kind) => speaksOf(description, kind) && kind.printed.test(text));
