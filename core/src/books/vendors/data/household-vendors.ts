// Those who bill a household, or sell to it online, and the short names that some shops use.
import type { VendorList } from '../kinds';

export const HOUSEHOLD_VENDORS: VendorList = {
  travel: `
    Air Canada, Airbnb, Alaska Air, Allegiant, American Airlines, Amtrak, Booking.com, British Airways
    Delta Air Lines, Expedia, FlixBus, Frontier Airlines, Greyhound, Hawaiian Air, Hotels.com, JetBlue
    Lufthansa, Priceline, Southwest Airlines, Spirit Airlines, Sun Country, Turo, United, Vrbo`,
  rides:
    'BART, Citi Bike, Clipper, Lime, Lyft, MBTA, Metro Tap, MTA, NJ Transit, OMNY, SEPTA, Uber, Ventra, Waymo, WMATA',
  meals: 'Caviar, DoorDash, Dutch Bros, Grubhub, Postmates, Seamless, Starbucks, Uber Eats',
  generalShop: `
    AliExpress, Amazon, Apple, BJ's, Costco, eBay, Etsy, Google, Sam's Club, Target, Temu, TikTok Shop
    Walmart, Wayfair`,
  groceries:
    'Amazon Fresh, Blue Apron, FreshDirect, Frys Food, Gopuff, H-E-B, HelloFresh, Instacart, Shipt, Thrive Market, Whole Foods',
  leisure: `
    AMC, AXS, Chewy, ClassPass, Depop, Everlane, Fandango, Mercari, Patreon, Poshmark, REI, SeatGeek
    Shein, Stitch Fix, StubHub, ThredUp, Ticketmaster, Zappos`,
  family: `
    ActBlue, Amazon Prime, Ancestry, Audible, BetterHelp, Bright Horizons, Bumble, Chegg
    Crunchyroll, CVS, Disney, Disney Plus, KinderCare, Kumon, Lifetouch, MySchoolBucks, Roblox
    DraftKings, Duolingo, ESPN, FanDuel, GoFundMe, Google Play, Google YouTube, Google YouTubePremium
    HBO, Headspace, Hinge, Hulu, Kindle, Microsoft Xbox, Netflix, Nintendo, NYTimes, Pandora, Paramount
    Peacock, Peloton, Planet Fit, PlayStation, Roku, SiriusXM, Sling, Spotify, Steam Games, Strava
    Tinder, Tithe.ly, WinRed, Xbox, YMCA, YouTube`,
  finance: `
    Acorns, Affirm, Afterpay, Aidvantage, Ally, Betterment, Charles Schwab, Coinbase, Dept Education
    E-Trade, Edfinancial, Edward Jones, Fid Bkg Svc, Fidelity, Ford Credit, Ford Motor, GM Financial
    HealthEquity, Honda Finance, Honda Pmt, Klarna, LendingClub, Marcus, MOHELA, Navient, Nelnet
    New York Life, Northwestern Mutual, Optum Bank, Prudential, Remitly, Robinhood, Sallie Mae
    Santander Consumer, Schwab, SoFi, Toyota ACH, Toyota Financial, TreasuryDirect, Upstart, Vanguard
    OneMain, SoFi Bank, Wealthfront, Webull, Western Union`,
  rent: `
    AppFolio, Apartments.com, Avail, AvalonBay, Bilt, Buildium, ClickPay, Entrata, Equity Residential
    Greystar, Invitation Homes, PayLease, RealPage, RentCafe, TurboTenant, Yardi, Zego`,
  mortgage:
    'Freedom Mtg, Lakeview Loan, loanDepot, Mr. Cooper, Nationstar, NewRez, NSM DBAMR, PennyMac, Shellpoint',
  utilities: `
    AEP, Alliant Energy, Ameren, APS, Atmos, Avista, BGE, CenterPoint, Cleco, ComEd, Con Ed, Con Edison
    Consumers Energy, Dominion, DTE, Duke Energy, EBMUD, Entergy, Evergy, Eversource, FirstEnergy, FPL
    LADWP, National Grid, NGrid, Nicor, NIPSCO, NV Energy, NW Natural, NYSEG, OG&E, PacifiCorp, PECO
    Peoples Gas, Pepco, PG&E, PGandE, Piedmont Natural Gas, PNM, Portland General, PPL, PSE&G
    Puget Sound Energy, Recology, Reliant, Republic Services, SDG&E, SMUD, So Cal Edison, SoCalGas
    Southwest Gas, Spire, SRP, TECO, TXU, Washington Gas, Waste Management, We Energies, Xcel
    Columbia Gas, Con Ed of NY, CPEnergy, Texas Gas Service`,
  homeInsurance:
    'ADT, American Home Shield, Assurant, Hippo Insurance, Homesite, Lemonade Insurance, SimpliSafe',
  healthInsurance: `
    Aetna, Ambetter, Anthem, BCBS, Blue Cross, Blue Shield, CareFirst, CareSource, Cigna, CMS Medicare
    Covered California, Delta Dental, EmblemHealth, Fidelis Care, Florida Blue, Harvard Pilgrim, HCSC
    Health Net, Healthfirst, HealthPartners, Highmark, Horizon Blue, Humana, Independence Blue, Kaiser, Medica, Moda Health
    Molina, Oscar Health, Oscar Insurance, Premera, Priority Health, Regence, SelectHealth, Tufts Health
    UHC, United Healthcare, VSP, Wellmark`,
  insurance:
    'Allstate, Amica, Farmers Ins, Hartford, Liberty Mutual, Nationwide, Safeco, State Farm, Travelers, USAA P&C',
  phone: `
    Astound, AT&T, Breezeline, Charter Comm, Comcast, Consumer Cellular, Cox, Cricket, Frontier Comm
    Frontier Communications, Google Fi, Google Fiber, Mediacom, Metro by T-Mobile, MetroPCS
    Mint Mobile, RCN, Sonic.net
    Sparklight, Spectrum, Starlink, Straight Talk, T-Mobile, Tello, US Mobile, Verizon, Visible
    Windstream, Xfinity, Ziply`,
  fuel: 'ARCO, BP, ChargePoint, Costco Gas, ExxonMobil, QT, Shell, Tesla Supercharger, 76',
  car: 'AAA, Geico, Mercury Ins, Prog, Progressive, Root Insurance',
  parking: `
    E-ZPass, EZ Tag, FasTrak, Good To Go, I-Pass, Impark, LAZ, NTTA, ParkMobile, ParkWhiz, PayByPhone
    Peach Pass, SpotHero, SunPass, TxTag`,
};
