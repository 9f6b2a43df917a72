// Those who send a household its own money, a loan or a win, as banks name them. A name that other
// businesses share, such as Vanguard or Fidelity, stands only with the word that follows it.
import type { Party } from './party';
import { isBusinessWord, wordsIn } from './words';

const BROKERS = `
  Acorns Invest, Acorns Later, Apex Clearing, Betterment Sec, Charles Schwab, E-Trade
  Edward Jones Investment, Fid Bkg Svc, Fidelity Investm, Fidelity Investments, Fundrise
  Interactive Brok, Interactive Brokers, M1 Finance, Merrill Edge, Robinhood, Schwab Brokerage
  Stash Capital, TD Ameritrade, Thrift Savings, TreasuryDirect, Vanguard Buy, Vanguard Sell
  Wealthfront, Webull`;
const LENDERS = `
  Best Egg, Brigit, Cleo AI, EarnIn, FloatMe, Fundbox, LendingClub, LendingPoint, LightStream
  MoneyLion, NetCredit, OnDeck Capital, OneMain, Oportun, OppLoans, Prosper Marketpl, SBAD Treas
  SoFi Loan, SoFi PL, Upstart Network`;
const TAX_REFUND_AGENTS = 'Refund Advantage, Republic TRS, SBTPG, TPG Products';
const BOOKMAKERS = 'BetMGM, Caesars Sportsbook, DraftKings, FanDuel, PrizePicks';

const NAMES = new Set(
  [BROKERS, LENDERS, TAX_REFUND_AGENTS, BOOKMAKERS]
    .flatMap((list) => list.trim().split(/[,\n]/))
    .map((name) => wordsIn(name).join('')),
);

export const isPrivatePayer = ({ kind, words }: Party) =>
  kind === 'business' &&
  words.some(
    (_word, at) =>
      NAMES.has(words.slice(0, at + 1).join('')) && !words.slice(at + 1).some(isBusinessWord),
  );
