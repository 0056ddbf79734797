import type { PropsWithChildren, ReactElement } from 'react';

import { MainCard } from '@/components/Card';
import { Text } from '@/components/Text';

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  /** Says what the figure covers. */
  caption: string;
}

/** Repeats a figure above the list that adds up to it. Its child is a `LeadFigure`. */
export function SummaryCard({ label, caption, children }: SummaryCardProps): ReactElement {
  return (
    <MainCard style={{ gap: 2 }}>
      <Text variant="label">{label}</Text>
      {children}
      <Text variant="caption">{caption}</Text>
    </MainCard>
  );
}
