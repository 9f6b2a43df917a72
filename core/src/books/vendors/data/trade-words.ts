// Words, and pairs of words, that tell a trade: in a vendor's name, or in a bank's own category.
import type { VendorList } from '../kinds';

export const TRADE_WORDS: VendorList = {
  software: 'annual plan, cloud, domain, hosting, monthly plan, pro plan, saas, software',
  advertising: 'ads, advertising, marketing, promo, signs',
  workspace:
    'booth rent, chair rent, cowork, coworking, executive suites, office rent, office suites, rehearsal, salon suites, studio rent, suite rent',
  businessInsurance: 'liability, malpractice',
  dues: 'assn, association, chamber, guild, mls, realtors',
  freelancers: 'contract labor, contractor',
  licenses:
    'business license, corporations div, license, licensing, permit, sales tax, sec of, secretary of',
  materials: `
    art supply, beauty supply, ceramic, clay, fabric, flooring, hardware, hdwe, home improvement, irrigation, landfill
    lumber, materials, packaging, paint, supplies, supply, tile, tool, wholesale`,
  office:
    'mailing, office, office supplies, postage, postal, print, printing, shipping, stationery',
  equipment: 'audio, camera, computer, electronics, photo',
  equipmentRental: 'equipment rental, tool rental',
  storage: 'storage',
  travel:
    'air, airfare, airline, airway, car rental, hostel, hotel, inn, lodging, motel, rent a, resort, travel',
  courses:
    'certification, conference, course, education, institute, seminar, summit, training, workshop',
  advisers: 'accounting, attorney, bookkeeping, cpa, law, legal, notary, tax prep, tax service',
  bankFees: `
    annual fee, atm fee, bank fee, foreign exch, foreign transaction, late fee, maintenance fee
    membership fee, monthly fee, overdraft, service charge, service fee, transaction fee, wire fee`,
  interest: 'finance charge, interest',
  meals: `
    bagel, bakery, bar, barbecue, bbq, bistro, boba, brasserie, brewery, brewing, burger, burrito, cafe
    caffe, cantina, chicken, cocina, coffee, creamery, cuisine, deli, diner, dining, donut, doughnut
    eatery, eats, espresso, fast food, food drink, gelato, grill, grille, ice cream, juice, kitchen
    lounge, mexican, noodle, pancake, pho, pizza, pizzeria, poke, pub, ramen, restaurant, ristorante
    roasters, saloon, sandwich, seafood, smoothie, steakhouse, subs, sushi, taco, taproom, taqueria
    tavern, tea, thai, trattoria, vending, wings
    breakfast, chinese, hibachi, japanese, restau, restaur, restaura, restauran`,
  rides: 'cab, rideshare, taxi, transit',
  generalShop: 'department store, warehouse club, wholesale club, wholesale store',
  groceries:
    'beer, butcher, convenience, foods, groceries, grocer, grocery, liquor, market, mart, mkt, produce, spirits, supermarket, wine, winery',
  leisure: `
    animal, apparel, barber, barbershop, beauty, books, bookstore, bouldering, boutique, bowl, bowling
    cinema, climbing, clothing, crossfit, entertainment, fitness, florist, furniture, games, golf, gym
    hair, health club, jewelers, laundry, massage, museum, nails, personal, pet, pilates, recreation, salon, shoes
    ski, spa, sporting, tattoo, theater, theatre, thrift, tickets, toys, wellness, yoga, zoo`,
  family: `
    babysitting, brightwheel, child care, child support, childcare, chiropractic, church, clinic, daycare, dental, dentist
    dermatology, dispensary, donation, health care, healthcare, hosp, hospital, medical, montessori
    optometry, orthodontics, pediatric, pharmacy, preschool, smoke shop, urgent care, vape, vet
    veterinary`,
  finance:
    'auto finance, auto loan, brokerage, contrib, credit union, investment, ira, life ins, life insurance, loan, roth, student ln, student loan, 529',
  rent: 'apartment, apts, landlord, leasing, properties, property management, property mgmt, realty, rent',
  mortgage: 'hoa, home loan, mortgage, mortgage loan, mtg, mtgpmt, property tax',
  utilities: `
    edison, elec, electric co, electric coop, energy, gas co, gas company, gas electric, natural gas, power
    pwr, sanitation, sewer, util, utilities, utility, water`,
  homeInsurance: 'home insurance, homeowners, renters',
  healthInsurance: 'health ins, health insurance, health plan, healthplan',
  insurance: 'ins, insur, insurance',
  phone: 'broadband, cable, cellular, fiber, internet, phone, telecom, wireless',
  fuel: 'fuel, gas, gasoline, oil, petro, petroleum, travel center, truck stop',
  car: 'auto, auto insurance, automotive, car wash, carwash, collision, dmv, lube, motors, oil change, smog, tire, towing',
  parking: 'garage, parking, prkg, toll, tollway, turnpike',
};
