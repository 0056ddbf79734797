import { useMemo } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useReplica } from '@/hooks/useReplica';

import { describeMutation, type MutationDescription } from './describeMutation';
import type { MutationEnvelope } from './readablePayload';

export function useMutationDescription(mutation: MutationEnvelope): MutationDescription {
  const formatter = useFormatter();
  const replica = useReplica((current) => current);
  return useMemo(
    () => describeMutation(mutation, { replica, formatter }),
    [mutation, replica, formatter],
  );
}
