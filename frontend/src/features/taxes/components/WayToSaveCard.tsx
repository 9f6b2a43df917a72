import {
  Badge,
  Button,
  Card,
  CardHead,
  Divider,
  FigureLine,
  Text,
  type IconName,
} from '@/components/ui';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import type { WayToSave } from '@bookkeeping/core/tax';

const PLANS: Record<
  WayToSave['plan'],
  { title: string; icon: IconName; about: string; timing: string }
> = {
  sep: {
    title: 'SEP IRA',
    icon: 'leaf-outline',
    about: 'The simplest retirement account for someone self-employed.',
    timing: 'Open it and pay in by then, or by October 15 if you extend your return.',
  },
  solo_401k: {
    title: 'Solo 401(k)',
    icon: 'briefcase-outline',
    about:
      "In place of a SEP IRA, if you have no employees. A job's 401(k) shares part of its limit.",
    timing:
      'A first plan can be opened until then. With an older one, you must choose your own part by December 31.',
  },
  hsa: {
    title: 'Health savings account',
    icon: 'medkit-outline',
    about: 'Beside either plan, if you have an HSA-eligible health plan all year and no Medicare.',
    timing: 'Extending your return does not move this date.',
  },
};

const COVERAGE = { self: 'With a plan that covers only you', family: 'With a family plan' };

export function WayToSaveCard({ way, onCount }: { way: WayToSave; onCount: () => void }) {
  const { title, icon, about, timing } = PLANS[way.plan];
  const coverage = way.edits.hsa_coverage;
  return (
    <Card role="group" aria-label={title}>
      <CardHead
        icon={icon}
        title={title}
        trailing={
          way.counted && <Badge label="In your estimate" tone="positive" icon="checkmark" />
        }
      />
      {!way.counted && (
        <Text variant="figure" color={way.saving_cents > 0 ? 'positive' : 'muted'}>
          {way.saving_cents > 0 ? `Saves ${formatMoney(way.saving_cents)}` : 'Saves no more'}
        </Text>
      )}
      <Text color="muted">{about}</Text>
      <Divider />
      <FigureLine
        total
        label="The most it can take"
        hint={coverage ? COVERAGE[coverage] : undefined}
        value={formatMoney(way.most_cents)}
      />
      <FigureLine total label="Deadline" hint={timing} value={formatDay(way.deadline)} />
      {way.saving_cents > 0 && (
        <Button
          small
          variant="tinted"
          label={`I will put in ${formatMoney(way.most_cents)}`}
          onPress={onCount}
        />
      )}
    </Card>
  );
}
