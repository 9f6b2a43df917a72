// What a question about where someone lives must know, before any state's tables have loaded.
import type { StateCode } from '../../model';

export interface Locality {
  value: string;
  label: string;
}

const NO_INCOME_TAX: StateCode[] = ['AK', 'FL', 'NV', 'NH', 'SD', 'TN', 'TX', 'WA', 'WY'];

export const hasIncomeTax = (state: StateCode) => !NO_INCOME_TAX.includes(state);

const named = (label: string) => ({ value: label.toLowerCase().replace(/\W+/g, '_'), label });

const counties = (names: string) => names.split(/,\s+/).map((name) => named(`${name} County`));

const INDIANA = `Adams, Allen, Bartholomew, Benton, Blackford, Boone, Brown, Carroll, Cass, Clark, Clay,
  Clinton, Crawford, Daviess, Dearborn, Decatur, DeKalb, Delaware, Dubois, Elkhart, Fayette,
  Floyd, Fountain, Franklin, Fulton, Gibson, Grant, Greene, Hamilton, Hancock, Harrison,
  Hendricks, Henry, Howard, Huntington, Jackson, Jasper, Jay, Jefferson, Jennings, Johnson,
  Knox, Kosciusko, LaGrange, Lake, LaPorte, Lawrence, Madison, Marion, Marshall, Martin, Miami,
  Monroe, Montgomery, Morgan, Newton, Noble, Ohio, Orange, Owen, Parke, Perry, Pike, Porter,
  Posey, Pulaski, Putnam, Randolph, Ripley, Rush, St. Joseph, Scott, Shelby, Spencer, Starke,
  Steuben, Sullivan, Switzerland, Tippecanoe, Tipton, Union, Vanderburgh, Vermillion, Vigo,
  Wabash, Warren, Warrick, Washington, Wayne, Wells, White,
  Whitley`;

const MARYLAND = `Allegany, Anne Arundel, Baltimore, Calvert, Caroline, Carroll, Cecil, Charles, Dorchester,
  Frederick, Garrett, Harford, Howard, Kent, Montgomery, Prince George's, Queen Anne's,
  Somerset, St. Mary's, Talbot, Washington, Wicomico,
  Worcester`;

const LOCALITIES: Partial<Record<StateCode, Locality[]>> = {
  IN: counties(INDIANA),
  MD: [named('Baltimore City'), ...counties(MARYLAND)].sort((a, b) => (a.value < b.value ? -1 : 1)),
  NY: [
    named('New York City'),
    named('Yonkers'),
    ...counties('Dutchess, Nassau, Orange, Putnam, Rockland, Suffolk, Westchester'),
  ],
};

/** The places whose own tax is paid with the state's. */
export const localitiesOf = (state: StateCode): Locality[] => LOCALITIES[state] ?? [];
