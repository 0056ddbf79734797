import type { ReactElement, ReactNode } from 'react';

import { Card, RowGroup } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import type { Detail } from './payloadDetails';
import type { MutationEnvelope } from './readablePayload';
import { useMutationDescription } from './useMutationDescription';

function DetailCard({ details }: { details: Detail[] }): ReactElement | null {
  if (details.length === 0) return null;
  return (
    <Card style={{ gap: SPACING.inline }}>
      {details.map((detail, index) => (
        <AmountLine key={index} {...detail} />
      ))}
    </Card>
  );
}

interface MutationSheetProps {
  mutation: MutationEnvelope;
  /** Who and when. */
  subtitle: string;
  /** A `Banner` with the mutation's status. */
  banner: ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** Everything that a waiting or rejected mutation holds, so that it can be entered again. */
export function MutationSheet({ mutation, banner, ...sheet }: MutationSheetProps): ReactElement {
  const { title, details, lines, amounts, isComplete } = useMutationDescription(mutation);
  return (
    <Sheet title={title} {...sheet}>
      {banner}
      <DetailCard details={details} />
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line, index) => (
            <Row key={index} {...line} />
          ))}
        </RowGroup>
      )}
      <DetailCard details={amounts} />
      {!isComplete && (
        <Text variant="caption">
          {"Some of this change can't be read. Ask the person who made it what it held."}
        </Text>
      )}
    </Sheet>
  );
}
