import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from './Card';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="eyebrow" level={2} className="px-1 pt-2">
      {children}
    </Text>
  );
}

/** Rows in one card, under a capital label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
