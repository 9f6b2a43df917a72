// Those who sell to businesses, most of them online, and so are on no map of shops.
import type { VendorList } from '../kinds';

export const BUSINESS_VENDORS: VendorList = {
  software: `
    Ableton, Acuity Scheduling, Adobe, Aftershoot, Ahrefs, Airtable, Akamai, Amazon Web Services
    Aryeo, Asana, Atlassian, Autodesk, Avid, Backblaze, Basecamp, Bluebeam, Bluehost, Booksy, Calendly
    Canva, Capture One, ClickUp, Clio, Clockify, Cloudflare, CloudSpot, CompanyCam, Cursor, DeepL
    Descript, DigitalOcean, Docker, DocuSign, Dotloop, Doxy.me, DreamHost, Dropbox, Dubsado, eRank
    Everlance, Fastmail, Figma, Fly.io, Frame.io, Framer, FreshBooks, Gandi, GitHub, GitLab
    GlossGenius, GoDaddy, Google Cloud, Google Domains, Google Voice, Google Workspace, Grammarly
    Grasshopper, Gridwise, Heroku, Hetzner, HoneyBook, HostGator, Hostinger, Housecall Pro, HubSpot
    Hurdlr, Hushmail, Intuit QBooks, Intuit QuickBooks, IONOS, iZotope, Jane App, JetBrains, Jobber
    Jotform, Kajabi, LexisNexis, Linode, Loom, Matterport, Maxon, memoQ, MileIQ, Miro, MongoDB
    Namecheap, Netlify, Notion, OpenPhone, Pic-Time, Pixieset, Porkbun, Postman, QuickBooks
    RingCentral, Riverside.fm, Semrush, Sentry, ShipStation, ShootProof, Shopify, Showit
    SimplePractice, SketchUp, Slack, SmugMug, StyleSeat, Supabase, Supra RE, Tailscale, Teachable
    TherapyNotes, Toggl, Trados, Trainerize, Trello, TrueCoach, Twilio, Typeform, Vercel, Vimeo, Vultr
    Webflow, Westlaw, WeTransfer, WordPress, WP Engine, Xero, Zapier, Zenfolio, Zoho, Zoom, 17hats
    Zoom Video, Datadog, Neon.tech, ngrok, OpenRouter, PlanetScale, PostHog, TutorBird`,
  advertising: `
    ActiveCampaign, Amazon Ads, Angi, Bark.com, Beehiiv, Behance, Buffer, Constant Contact, ConvertKit
    Dribbble, Facebook, FastSigns, Flodesk, Google Ads, GotPrint, HomeAdvisor, Hootsuite, Houzz Pro
    Intuit Mailchimp, Klaviyo, LinkedIn, Linktree, Mailchimp, MailerLite, Microsoft Ads, MOO, MOO Print
    Nextdoor Ads, Pinterest Ads, Psychology Today, Reddit Ads, Squarespace, Sticker Mule, The Knot
    Thumbtack, TikTok Ads, UPrinting, Vistaprint, WeddingPro, WeddingWire, Weebly, Wix, Yelp
    Zillow Premier, 4imprint`,
  workMaterials: `
    Artlist, Bay Photo, CosmoProf, Creative Market, Envato, Epidemic Sound, Fontspring, Freepik
    Getty Images, iStock, Miller's Professional Imaging, Monotype, Motion Array, Musicbed, MyFonts
    Noun Project, Pirate Ship, Printful, Printify, Rio Grande Jewelry, SalonCentric, Shippo
    Shutterstock, Storyblocks, Uline, WHCC`,
  workspace: `
    Deskpass, Giggster, Impact Hub, Industrious, iPostal1, LiquidSpace, Peerspace, Phenix Salon
    Regus, Salon Lofts, Sola Salon, WeWork`,
  businessInsurance: `
    biBERK, CPH & Associates, CPH Insurance, Full Frame Insurance, Hill & Usher, Hiscox, HPSO, Insureon
    Next Insur, Next Insurance, Proliability, Simply Business, Thimble`,
  dues: `
    ABMP, AIGA, American Counseling Association, American Translators Association, AMTA, ASJA, ASMP
    Authors Guild, Editorial Freelancers Association, Graphic Artists Guild, IEEE, NASW
    Professional Photographers of America`,
  freelancers: 'Fiverr, Rev.com, Toptal, Upwork, 99designs',
  licenses: 'Bizee, Northwest Registered Agent, ZenBusiness',
  apps: `
    Anthropic, Bitwarden, ChatGPT, Claude, DistroKid, Evernote, Google One, Google Storage, Intuit
    LastPass, Microsoft, Midjourney, Mindbody, NordVPN, OpenAI, Otter, Perplexity, Setapp, Splice
    Substack, Todoist, Vagaro, 1Password`,
  materials: `
    Acme Tools, Alibaba, Blick, Cricut, Digi-Key, Faire, Floor & Decor, Floor and Decor, Harbor Freight
    Jerry's Artarama, McMaster-Carr, MNRD, Mouser, Mpix, Northern Tool, Restaurant Depot, Rockler
    SupplyHouse, WebstaurantStore, Woodcraft, Zoro`,
  office: 'DHL, FedEx, Quill, Stamps.com, UPS, USPS',
  equipment: `
    Adorama, Apple Store, B&H Photo, CDW, Dell, DJI, Framework, HP, KEH, Lenovo, Logitech
    Micro Center, MPB, Newegg, Reverb, Sweetwater, Uplift Desk, Wacom`,
  equipmentRental: 'BorrowLenses, Lensrentals, ShareGrid',
  courses: `
    Coursera, CreativeLive, Domestika, edX, Eventbrite, Frontend Masters, NASM, O'Reilly Media, PESI
    Pluralsight, Skillshare, Udemy`,
  advisers: 'FreeTaxUSA, Intuit TurboTax, LegalZoom, Rocket Lawyer, TaxAct, TaxSlayer, TurboTax',
  payroll: 'ADP, Gusto, Insperity, Justworks, Paychex, Paycom, Paycor, Paylocity, Rippling, TriNet',
};
