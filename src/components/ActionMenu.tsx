import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { IconButton } from './Button';
import { RowGroup } from './Card';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  /** A `false` entry is left out, so an action can be written as `isAllowed && {…}`. */
  actions: readonly (MenuAction | false)[];
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionMenuProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              titleColor={isDestructive ? 'negative' : 'text'}
              subtitle={description}
              leading={<IconTile icon={icon} tone={isDestructive ? 'negative' : 'accent'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "…" button of a header. It shows nothing when no action is available. */
export function ActionMenu(props: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!props.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
