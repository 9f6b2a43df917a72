import AL from './data/AL.json' with { type: 'json' };
import AR from './data/AR.json' with { type: 'json' };
import AZ from './data/AZ.json' with { type: 'json' };
import CA from './data/CA.json' with { type: 'json' };
import CO from './data/CO.json' with { type: 'json' };
import CT from './data/CT.json' with { type: 'json' };
import DC from './data/DC.json' with { type: 'json' };
import DE from './data/DE.json' with { type: 'json' };
import GA from './data/GA.json' with { type: 'json' };
import HI from './data/HI.json' with { type: 'json' };
import IA from './data/IA.json' with { type: 'json' };
import ID from './data/ID.json' with { type: 'json' };
import IL from './data/IL.json' with { type: 'json' };
import IN from './data/IN.json' with { type: 'json' };
import KS from './data/KS.json' with { type: 'json' };
import KY from './data/KY.json' with { type: 'json' };
import LA from './data/LA.json' with { type: 'json' };
import MA from './data/MA.json' with { type: 'json' };
import MD from './data/MD.json' with { type: 'json' };
import ME from './data/ME.json' with { type: 'json' };
import MI from './data/MI.json' with { type: 'json' };
import MN from './data/MN.json' with { type: 'json' };
import MO from './data/MO.json' with { type: 'json' };
import MS from './data/MS.json' with { type: 'json' };
import MT from './data/MT.json' with { type: 'json' };
import NC from './data/NC.json' with { type: 'json' };
import ND from './data/ND.json' with { type: 'json' };
import NE from './data/NE.json' with { type: 'json' };
import NJ from './data/NJ.json' with { type: 'json' };
import NM from './data/NM.json' with { type: 'json' };
import NY from './data/NY.json' with { type: 'json' };
import OH from './data/OH.json' with { type: 'json' };
import OK from './data/OK.json' with { type: 'json' };
import OR from './data/OR.json' with { type: 'json' };
import PA from './data/PA.json' with { type: 'json' };
import RI from './data/RI.json' with { type: 'json' };
import SC from './data/SC.json' with { type: 'json' };
import UT from './data/UT.json' with { type: 'json' };
import VA from './data/VA.json' with { type: 'json' };
import VT from './data/VT.json' with { type: 'json' };
import WI from './data/WI.json' with { type: 'json' };
import WV from './data/WV.json' with { type: 'json' };
import type { StateLayers } from './layers';
import type { StateCode } from '../../../model';

/** Every state that has an income tax. */
// prettier-ignore
export const BUNDLED_STATES: Partial<Record<StateCode, StateLayers>> = {
  AL, AR, AZ, CA, CO, CT, DC, DE, GA, HI, IA, ID, IL, IN, KS, KY, LA, MA, MD, ME, MI,
  MN, MO, MS, MT, NC, ND, NE, NJ, NM, NY, OH, OK, OR, PA, RI, SC, UT, VA, VT, WI, WV,
};
