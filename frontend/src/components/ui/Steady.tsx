import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Longer than a double tap, and shorter than it takes to read what has moved in. */
const SETTLING_MS = 400;

interface SteadyProps {
  /** Changes whenever the content moves, as a count of rows does. */
  watch?: string | number;
  /** For content that appears under the finger. */
  atFirst?: boolean;
  className?: string;
  children: ReactNode;
}

/** Takes no press for a moment after its content moves, so that a second tap misses the next row. */
export function Steady({ watch, atFirst, className, children }: SteadyProps) {
  const [settled, setSettled] = useState(atFirst ? null : watch);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(watch), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [watch]);

  return (
    <View className={className}>
      {children}
      {settled !== watch && (
        <View aria-hidden collapsable={false} className="absolute inset-0 web:select-none" />
      )}
    </View>
  );
}
