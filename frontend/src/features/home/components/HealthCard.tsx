import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, CardHead, FigureLine, Sheet, Text, Touchable } from '@/components/ui';
import { useWorksheet } from '@/features/taxes';
import { useBooks } from '@/hooks/use-books';
import { openSection } from '@/services/navigation';
import { formatMoney } from '@bookkeeping/core/model';
import { healthRings } from '@bookkeeping/core/planning';

import { ringDetails, type RingDetails } from '../ring-details';
import { formatPercent, RingGauge } from './RingGauge';

export function HealthCard({ year }: { year: number }) {
  const [explained, setExplained] = useState<RingDetails>();
  const rings = healthRings(useBooks('goals', 'bucket_plans'), useWorksheet(year));

  return (
    <Card>
      <CardHead icon="pulse" title="Business health" hint="Choose a ring to see what it means" />
      <View className="flex-row justify-around">
        {ringDetails(rings).map((ring) => (
          <Touchable
            key={ring.title}
            aria-label={`${ring.title}: ${formatPercent(ring.percent)}${ring.warning ? `, ${ring.warning}` : ''}`}
            onPress={() => setExplained(ring)}
            className="shrink items-center gap-2 rounded-field p-1"
          >
            <RingGauge percent={ring.percent} donePercent={ring.donePercent} />
            <Text variant="label" className="text-center">
              {ring.title}
            </Text>
            {ring.warning ? (
              <Text variant="hint" color="negative" className="-mt-1.5 text-center">
                {ring.warning}
              </Text>
            ) : null}
          </Touchable>
        ))}
      </View>
      {explained && <RingSheet ring={explained} onClose={() => setExplained(undefined)} />}
    </Card>
  );
}

function RingSheet({ ring, onClose }: { ring: RingDetails; onClose: () => void }) {
  return (
    <Sheet title={ring.title} onClose={onClose}>
      <View className="flex-row items-center gap-4">
        <RingGauge percent={ring.percent} donePercent={ring.donePercent} />
        <Text className="flex-1">{ring.meaning}</Text>
      </View>
      {ring.percent === null ? (
        <Text color="muted">{ring.whenEmpty}</Text>
      ) : (
        ring.lines.map(([label, cents]) => (
          <FigureLine key={label} label={label} value={formatMoney(cents)} />
        ))
      )}
      <Button
        label={ring.link.label}
        variant="tinted"
        onPress={() => {
          onClose();
          openSection(ring.link.href);
        }}
      />
    </Sheet>
  );
}
