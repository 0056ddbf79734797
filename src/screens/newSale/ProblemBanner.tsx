import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import type { RuleError } from '@/domain/errors';
import { usePermission } from '@/hooks/useReplica';

/** Says why the cart cannot be posted, and what to do about it. */
export function ProblemBanner({ problem }: { problem: RuleError }): ReactElement {
  const canSetRates = usePermission('administer');
  switch (problem.code) {
    case 'missing_rate':
      return canSetRates ? (
        <Banner tone="alert" title={problem.message} onPress={() => router.push('/rates')} />
      ) : (
        <Banner tone="alert" title={problem.message} note="Ask the owner" />
      );
    case 'item_unavailable':
      return <Banner tone="negative" message="A piece can't be sold. Remove it to continue." />;
    default:
      return <Banner tone="negative" message={problem.message} />;
  }
}
