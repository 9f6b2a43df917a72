import { dequal } from 'dequal/lite';
import type * as z from 'zod';

import { isRecord } from '../upgrade/defaults';

type Fields = Record<string, unknown>;

/** Puts the keys that a newer release wrote, which checking drops, back into an edited object. */
export function withUnknownKeys<R extends Fields>(
  shape: z.core.$ZodShape,
  before: Fields,
  edited: R,
): R {
  const kept: Fields = { ...before };
  for (const name in shape) {
    const value = edited[name];
    const isNested = typeof value === 'object' && value !== null;
    if (value === undefined) delete kept[name];
    else kept[name] = isNested ? keepWithin(shape[name]!, before[name], value) : value;
  }
  return kept as R;
}

function keepWithin(schema: z.core.$ZodType, before: unknown, edited: unknown): unknown {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ('innerType' in def) return keepWithin(def.innerType, before, edited);
  if (def.type === 'object' && isRecord(before) && isRecord(edited)) {
    return withUnknownKeys(def.shape, before, edited);
  }
  if (def.type !== 'array' || !Array.isArray(before) || !Array.isArray(edited)) return edited;
  if (!before.some((item) => hasUnknownKeys(def.element, item))) return edited;

  return edited.map((item, index) => {
    const inPlace = before.length === edited.length ? before[index] : undefined;
    const earlier = [inPlace, ...before].find((other) => isSameItem(other, item)) ?? inPlace;
    return keepWithin(def.element, earlier, item);
  });
}

const hasUnknownKeys = ({ _zod: { def } }: z.core.$ZodType, item: unknown) =>
  'shape' in def && isRecord(item) && Object.keys(item).some((key) => !(key in Object(def.shape)));

const isSameItem = (earlier: unknown, item: Fields) =>
  isRecord(earlier) &&
  (item.id ? ['id'] : Object.keys(item)).every((name) => dequal(earlier[name], item[name]));
