import { keptSize } from '@bookkeeping/core/files/receipts';

import { redraw } from './redraw';
import type { Size } from './types';

const LOGO_LONGEST_SIDE = 600;

function logoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LOGO_LONGEST_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export const scalePhoto = (source: string) => redraw(source, 'image/jpeg', keptSize);

export const scaleLogo = (source: string) => redraw(source, 'image/png', logoSize);
