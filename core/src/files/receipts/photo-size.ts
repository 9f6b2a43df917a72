interface Size {
  width: number;
  height: number;
}

// A limit on area, not on the longer side, keeps the print of a long receipt legible.
const MAX_PIXELS = 2_500_000;

/** The size at which a receipt's photo is read and kept. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
