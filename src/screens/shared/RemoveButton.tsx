import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';

interface RemoveButtonProps {
  /** Identifies the row for screen readers. */
  name: string;
  onPress: () => void;
}

/** A row's accessory that removes it from a list that is being entered. */
export function RemoveButton({ name, onPress }: RemoveButtonProps): ReactElement {
  return (
    <IconButton icon={X} label={`Remove ${name}`} variant="plain" color="muted" onPress={onPress} />
  );
}
