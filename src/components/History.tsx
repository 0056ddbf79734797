/** The states of reading rows that are older than the device holds. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import HistoryIcon from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { History, RowLookup } from '@/hooks/useHistory';
import { WORKING_SET_DAYS } from '@/offline/pruning';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { navigateBack } from './ScreenHeader';
import { SkeletonRows } from './Skeleton';
import { Text } from './Text';

interface HistoryFooterProps {
  history: History<unknown>;
  /** Plural and lowercase: "sales". */
  noun: string;
}

export function HistoryFooter({ history, noun }: HistoryFooterProps): ReactElement {
  switch (history.status) {
    case 'available':
      return (
        <Button
          variant="link"
          icon={HistoryIcon}
          label={`Show older ${noun}`}
          onPress={history.loadOlder}
        />
      );
    case 'loading':
      return <SkeletonRows rowCount={2} />;
    case 'failed':
      return (
        <Button
          variant="link"
          icon={RotateCcw}
          label={`Couldn't load older ${noun}. Try again`}
          onPress={history.loadOlder}
        />
      );
    case 'offline':
      return (
        <Text variant="caption" align="center">
          {`Connect to see ${noun} older than ${WORKING_SET_DAYS} days.`}
        </Text>
      );
    case 'complete':
      return (
        <Text variant="caption" align="center">
          {`No older ${noun}.`}
        </Text>
      );
  }
}

interface MissingRowScreenProps {
  /** Singular and capitalised: "Invoice". */
  noun: string;
  /** Omit it for a collection that the device holds in full. */
  lookup?: RowLookup<unknown>;
}

/** Stands in for a detail screen whose row is loading, unreachable or gone. */
export function MissingRowScreen({ noun, lookup }: MissingRowScreenProps): ReactElement {
  const goBack = { label: 'Go back', variant: 'secondary', onPress: navigateBack } as const;
  const contentByStatus = {
    loading: <SkeletonRows />,
    offline: (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title="Not on this phone"
        message={`Connect to open records older than ${WORKING_SET_DAYS} days.`}
        action={goBack}
      />
    ),
    failed: (
      <EmptyState
        icon={TriangleAlert}
        tone="negative"
        title="Couldn't load this"
        message="Check your connection and try again."
        action={lookup && { label: 'Try again', icon: RotateCcw, onPress: lookup.retry }}
      />
    ),
    not_found: (
      <EmptyState
        icon={FileQuestion}
        title={`${noun} not found`}
        message="It may have been deleted on another phone."
        action={goBack}
      />
    ),
  };
  return <Screen title={noun}>{contentByStatus[lookup?.status ?? 'not_found']}</Screen>;
}
