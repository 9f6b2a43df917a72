import { dequal } from 'dequal/lite';
import type * as z from 'zod';

import { isRecord } from '../upgrade/defaults';

/** Puts the keys that a newer release wrote, which checking drops, back into an edited value. */
export function withUnknownKeys(
  schema: z.core.$ZodType,
  before: unknown,
  edited: unknown,
): unknown {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ('innerType' in def) return withUnknownKeys(def.innerType, before, edited);

  if (def.type === 'object' && isRecord(before) && isRecord(edited)) {
    const kept = { ...edited };
    for (const [name, value] of Object.entries(before)) {
      const known = def.shape[name];
      if (!known) kept[name] = value;
      else if (typeof value === 'object' && name in edited) {
        kept[name] = withUnknownKeys(known, value, edited[name]);
      }
    }
    return kept;
  }
  if (def.type !== 'array' || !Array.isArray(before) || !Array.isArray(edited)) return edited;
  if (!before.some((item) => hasUnknownKeys(def.element, item))) return edited;
  return edited.map((item, index) => {
    const inPlace = before.length === edited.length ? before[index] : undefined;
    const earlier = [inPlace, ...before].find((other) => isSameItem(other, item)) ?? inPlace;
    return withUnknownKeys(def.element, earlier, item);
  });
}

const hasUnknownKeys = ({ _zod: { def } }: z.core.$ZodType, item: unknown) =>
  'shape' in def && isRecord(item) && Object.keys(item).some((key) => !(key in Object(def.shape)));

const isSameItem = (earlier: unknown, item: Record<string, unknown>) =>
  isRecord(earlier) &&
  (item.id ? ['id'] : Object.keys(item)).every((name) => dequal(earlier[name], item[name]));
