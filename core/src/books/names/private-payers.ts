// Those who send a household its own money, a loan, a claim or a win, as banks name them. A name
// that others share, such as Vanguard or Fidelity, stands only with the word that follows it.
import type { Party } from './party';
import { isBusinessWord, wordsIn } from './words';

const BROKERS = `
  Acorns Invest, Acorns Later, Apex Clearing, Betterment Sec, Charles Schwab, E-Trade
  Edward Jones Investment, Fid Bkg Svc, Fidelity Investm, Fidelity Investments, Fundrise
  Interactive Brok, Interactive Brokers, M1 Finance, Merrill Edge, Robinhood, Schwab Brokerage
  Stash Capital, TD Ameritrade, Thrift Savings, TreasuryDirect, Vanguard Buy, Vanguard Sell
  Wealthfront, Webull, Computershare, Morgan Stanley, MSPBNA, T. Rowe Price`;
const PENSIONS = 'CalPERS, CalSTRS, Empower Retirement, NYSLRS, OPERS, PBGC, TIAA';
const LENDERS = `
  Best Egg, Brigit, Cleo AI, EarnIn, Figure Lending, FloatMe, Fundbox, LendingClub, LendingPoint, LightStream
  MoneyLion, NetCredit, OnDeck Capital, OneMain, Oportun, OppLoans, Prosper Marketpl, SBAD Treas
  SoFi Bank PL, SoFi Loan, SoFi PL, Upstart Network`;
const TAX_REFUND_AGENTS = 'Refund Advantage, Republic TRS, SBTPG, TPG Products';
const BOOKMAKERS = 'BetMGM, Caesars Sportsbook, DraftKings, FanDuel, PrizePicks';

const BENEFIT_ACCOUNTS = `
  FSAFEDS, HealthEquity, HSA Bank, Inspira Financial, Navia Benefit, Optum Bank, PayFlex, WageWorks
  WEX Health`;
const CAR_BUYERS = 'CarMax, CarMax Auto, Carvana';
/** They hire freelancers too, so their money is private only beside a word for a policy or a loan. */
const INSURERS_AND_BANKS = `
  Allstate, American Family, Amica, Auto-Owners, Erie Insurance, Farm Bureau, Farmers Ins
  Freedom Mortgage, Geico, Healthy Paws, Lemonade, Liberty Mutual, Mr. Cooper, Nationwide, NewRez
  PennyMac, Progressive, Rocket Mortgage, Safeco, State Farm, Travelers, Trupanion, USAA
  Avant, Discover, Marcus, Prosper, SoFi, Upgrade`;
const POLICY_OR_LOAN = /\b(claims?|clm|div|dividend|escrow|loans?)\b/i;

const keysOf = (...lists: string[]) =>
  new Set(
    lists.flatMap((list) => list.trim().split(/[,\n]/)).map((name) => wordsIn(name).join('')),
  );

const ALWAYS = keysOf(
  BROKERS,
  PENSIONS,
  LENDERS,
  TAX_REFUND_AGENTS,
  BOOKMAKERS,
  BENEFIT_ACCOUNTS,
  CAR_BUYERS,
);
const SOMETIMES = keysOf(INSURERS_AND_BANKS);

const isAmong = (names: ReadonlySet<string>, { words }: Party) =>
  words.some(
    (_word, at) =>
      names.has(words.slice(0, at + 1).join('')) && !words.slice(at + 1).some(isBusinessWord),
  );

export const isPrivatePayer = (party: Party, text: string) =>
  party.kind === 'business' &&
  (isAmong(ALWAYS, party) || (POLICY_OR_LOAN.test(text) && isAmong(SOMETIMES, party)));
