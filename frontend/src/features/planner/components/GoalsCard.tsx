import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, CardHead, Divider, ProgressBar, Text } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { formatMoney, monthName, type Goal } from '@bookkeeping/core/model';
import { goalFor, type GoalPeriod } from '@bookkeeping/core/planning';

import { GoalsSheet } from './GoalsSheet';

interface GoalsCardProps {
  year: number;
  month: number;
  income: Record<GoalPeriod, number>;
}

export function GoalsCard({ year, month, income }: GoalsCardProps) {
  const [editing, setEditing] = useState(false);
  const rows = useRows('goals');
  const goals = { month: goalFor(rows, year, month), year: goalFor(rows, year) };
  const hasGoal = Boolean(goals.month ?? goals.year);

  return (
    <Card form>
      <CardHead icon="flag-outline" title="Income goals" />
      <GoalProgress period={monthName(month)} earned={income.month} goal={goals.month} />
      <Divider />
      <GoalProgress period={String(year)} earned={income.year} goal={goals.year} />
      <Button
        label={hasGoal ? 'Edit goals' : 'Set goals'}
        variant="tinted"
        onPress={() => setEditing(true)}
      />
      {editing && <GoalsSheet year={year} goals={goals} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function GoalProgress({ period, earned, goal }: { period: string; earned: number; goal?: Goal }) {
  const left = goal && goal.amount_cents - earned;
  const reached = left !== undefined && left <= 0;
  return (
    <View className="gap-2">
      <Text variant="label">Earned in {period}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="metric">{formatMoney(earned)}</Text>
        {goal && <Text color="muted">of {formatMoney(goal.amount_cents)}</Text>}
      </View>
      <ProgressBar
        label={`Goal for ${period}`}
        share={goal ? earned / goal.amount_cents : 0}
        color={reached ? 'positive' : 'brand'}
      />
      <Text variant="hint">
        {left === undefined
          ? 'No goal yet'
          : reached
            ? 'Goal reached'
            : `${formatMoney(left)} to go`}
      </Text>
    </View>
  );
}
