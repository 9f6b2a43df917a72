// A bank prints the legal name, and people type a nickname, a brand or a slip of the thumb.
import type { Party } from './party';

const GIVEN_NAMES = `
  abigail abby, alexander alex sasha, alexandra alex lexi sasha, amanda mandy, andrew andy drew
  anthony tony, antonio tony, barbara barb, benjamin ben, catherine cathy kate katie
  charles charlie chuck, christina chris tina, christine chris, christopher chris, cynthia cindy
  daniel dan danny, david dave, deborah deb debbie, donald don, douglas doug, eduardo eddie lalo
  edward ed eddie ned ted, eleanor ellie nora, elizabeth beth betsy betty libby liz lizzie
  francis frank, francisco frank paco, frederick fred, gabriel gabe, gerald jerry, gregory greg
  guillermo memo, henry hank, isabella bella izzy, jacob jake, jacqueline jackie
  james jamie jim jimmy, jeffrey jeff, jennifer jen jenn jenny, jessica jess, john jack johnny
  jonathan jon, jose pepe, joseph joe joey, joshua josh, katherine kat kate kathy katie
  kathleen kathy, kathryn kate katie, kenneth ken kenny, kimberly kim, lawrence larry
  margaret maggie meg peggy, matthew matt, megan meg, michael mike, nathan nate, nathaniel nate
  nicholas nick, nicole nikki, olivia liv, pamela pam, patricia pat patty trish, patrick pat
  peter pete, philip phil, phillip phil, raymond ray, rebecca becca becky
  richard dick rich rick ricky, robert bob bobby rob robbie, ronald ron, samantha sam, samuel sam
  sandra sandy, stephanie steph, stephen steve, steven steve, susan sue susie, theodore ted theo
  thomas tom tommy, timothy tim, victoria tori vicky, virginia ginny, william bill billy liam will
  zachary zach zack`;

const groupsIn = (list: string) =>
  list
    .trim()
    .split(/\s*[,\n]\s*/)
    .map((names) => names.split(' '));

const PAIRS = new Set(
  groupsIn(GIVEN_NAMES).flatMap(([full, ...short]) =>
    short.flatMap((nickname) => [`${full} ${nickname}`, `${nickname} ${full}`]),
  ),
);

export const isSameOrNickname = (one: string, other: string) =>
  one === other || PAIRS.has(`${one} ${other}`);

const BRANDS = `
  adobe creativecloud lightroom photoshop, anthropic claude, apple icloud, bcbs bluecross blueshield
  charter spectrum, comcast xfinity, facebook instagram meta, google adsense youtube
  instacart maplebear, intuit quickbooks turbotax, microsoft office365, openai chatgpt, uber raiser`;

const COMPANY_OF = new Map(
  groupsIn(BRANDS).flatMap((names) => names.map((name) => [name, names[0]] as const)),
);

const companyOf = ({ words: [first = '', second = ''] }: Party) =>
  COMPANY_OF.get(first) ?? COMPANY_OF.get(first + second);

/** Whether two names begin with different brands of one company. */
export const areOfOneCompany = (one: Party, other: Party) =>
  one.words[0] !== other.words[0] &&
  companyOf(one) !== undefined &&
  companyOf(one) === companyOf(other);

/** Shorter words differ by one letter too often. */
const SLIP_LENGTH = 6;

/** Whether one letter after the first is wrong or missing, or two have changed places. */
export function isSlipFor(one: string, other: string): boolean {
  if (one[0] !== other[0] || Math.max(one.length, other.length) < SLIP_LENGTH) return false;
  let at = 1;
  while (at < one.length && one[at] === other[at]) at++;
  const endAlike = (skip: number, otherSkip: number) =>
    one.slice(at + skip) === other.slice(at + otherSkip);
  const isSwap = one[at] === other[at + 1] && one[at + 1] === other[at] && endAlike(2, 2);
  return isSwap || endAlike(1, 1) || endAlike(1, 0) || endAlike(0, 1);
}
