// Words that point to a category: well-known vendors, trades, and the names of banks' own
// categories. They only ever suggest. The first match wins, so narrow words come before wide ones.
import type { CATEGORY_IDS } from '..';

export type CategoryWords = [category: keyof typeof CATEGORY_IDS, words: RegExp][];

const words = (list: string) =>
  new RegExp(
    `\\b(${list
      .trim()
      .split(/\s*[,\n]\s*/)
      .join('|')})s?\\b`,
    'i',
  );

export const EXPENSE_WORDS: CategoryWords = [
  [
    'personalExpense',
    words(`
      personal, grocery, groceries, supermarket, whole ?foods, wholefds, trader joe, safeway, kroger
      aldi, publix, wegman, instacart, netflix, hulu, spotify, disney, hbo, pharmacy, cvs, walgreen
      gym, fitness, peloton, dental, medical, health, healthcare, clinic, salon, barber, pet, petco
      chewy, cinema, entertainment, clothing, mortgage, student loan, daycare, atm, cash ?back
      reward, liquor, vanguard, ira, franchise tax, dept of revenue, estimated taxe, veterinary
      revenue dept, nys dtf pit, kaiser, blue cross, blue shield, bcbs, aetna, cigna, natural gas
    `),
  ],
  ['interest', words('interest, finance charge')],
  [
    'bankFees',
    words(`
      (service|maintenance|annual|overdraft|late|wire|bank|monthly|membership) fee, service charge
      foreign transaction, srvchg
    `),
  ],
  [
    'advertising',
    words('ad, advertising, marketing, facebook, linkedin, mailchimp, vistaprint, moo, yelp'),
  ],
  ['fees', words('(processing|transaction|listing|usage|withdrawal) fee, commission, stripe')],
  ['meals', words('uber ?eats, doordash, grubhub')],
  ['parking', words('parking, parkmobile, spothero, toll, e-?z ?pass, fastrak, sunpass')],
  [
    'software',
    words(`
      software, subscription, saas, cloud, hosting, domain, adobe, figma, canva, github, notion
      slack, zoom, dropbox, gsuite, google workspace, microsoft, msft, aws, amazon web service
      digitalocean, godaddy, namecheap, squarespace, wix, openai, chatgpt, anthropic, 1password
      intuit, quickbooks, calendly, icloud, cloudflare, jetbrains, (monthly|annual|pro) plan
    `),
  ],
  ['rent', words('cowork, coworking, wework, regus, (office|studio) rent, storage')],
  [
    'utilities',
    words(`
      wireless, verizon, vzwrlss, at&t, att, t-?mobile, comcast, xfinity, spectrum, internet, fiber
      broadband, telecom, phone
    `),
  ],
  [
    'travel',
    words(`
      air, airline, air lines, airway, airfare, delta, southwest, jetblue, amtrak, hotel, motel, inn
      lodging, marriott, hilton, hyatt, airbnb, expedia, hertz, avis, uber, lyft, taxi, transit
      rail, travel, car rental
    `),
  ],
  [
    'car',
    words(`
      fuel, gas, gasoline, shell, chevron, exxon, exxonmobil, sunoco, valero, bp, jiffy lube
      automotive, auto parts, tire, car wash, geico, auto insurance
    `),
  ],
  ['insurance', words('insurance, insur, hiscox')],
  [
    'meals',
    words(`
      restaurant, dining, food (&|and) drink, fast food, meal, cafe, coffee, starbucks, dunkin
      mcdonald, chipotle, panera, pizza, grill, bistro, diner, deli, bakery, sushi, taqueria
    `),
  ],
  [
    'office',
    words('office, staples, stationery, usps, ups, fedex, postage, shipping, print, printing'),
  ],
  ['equipment', words('camera, electronic, computer, best buy, b&h, adorama, dell, apple store')],
  ['supplies', words("supply, supplies, hardware, home depot, lowe'?s, uline, blick, michaels")],
  [
    'professional',
    words('legal, legalzoom, attorney, law, cpa, accounting, bookkeeping, turbotax'),
  ],
  ['education', words('udemy, coursera, skillshare, course, workshop, conference, education')],
  ['contractors', words('fiverr, upwork, contractor, contract labor')],
  ['licenses', words('license, permit, secretary of state, sales tax')],
  ['repairs', words('repair')],
  // These are mostly a home's bills, which count only through the home office deduction.
  ['personalExpense', words('rent, utility, utilities, electric, power')],
];

export const INCOME_WORDS: CategoryWords = [
  [
    'personalIncome',
    words(`
      personal, payroll, paycheck, salary, interest, dividend, tax ref, tax refund, irs, ssa
      cash ?back, reward, gift, [a-z]*taxrfd
    `),
  ],
  ['productSales', words('etsy, shopify, ebay, gumroad, payment for order')],
];
