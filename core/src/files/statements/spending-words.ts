// Enough words to tell that a file's rows are mostly spending: the commonest vendors, trades and
// banks' categories. What a vendor sells is for `books/vendors` to say.
import { wordSet, wordsIn } from '../../books/names';

const SPENDING = wordSet(`
  adobe advertising air airbnb airfare airline aldi amtrak att automotive aws bakery bistro cafe camera
  canva chevron chipotle cinema clothing cloud coffee comcast computer conference cowork coworking cvs deli
  delta dental diner dining doordash dropbox dunkin education electric entertainment exxon facebook fedex
  figma fitness fuel gas gasoline geico github godaddy grill groceries grocery grubhub gym hardware
  health healthcare hilton hosting hotel hulu inn instacart insurance internet intuit kroger linkedin
  liquor lodging lowe lyft mailchimp marriott mcdonald meal medical microsoft mortgage motel netflix notion
  office openai parking pet pharmacy phone pizza postage power print printing publix rent repair
  restaurant safeway salon shell shipping slack software spotify squarespace staple starbuck storage
  subscription supermarket supplies supply sushi taqueria taxi toll transit travel uber ups usps utilities
  utility verizon walgreen wholefds wireless xfinity zoom
`);

const EARNING = wordSet(
  'cashback dividend ebay etsy gumroad interest paycheck payroll reward salary shopify',
);

/** Whether a row reads like spending. */
export function isExpenseWording(description: string, label: string): boolean {
  const words = wordsIn(`${description} ${label}`);
  const hasAny = (list: ReadonlySet<string>) =>
    words.some((word) => list.has(word) || (word.endsWith('s') && list.has(word.slice(0, -1))));
  return hasAny(SPENDING) && !hasAny(EARNING);
}
