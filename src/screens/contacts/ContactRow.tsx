import type Big from 'big.js';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { isPending } from '@/domain/replica';
import { useFormatter } from '@/hooks/useFormatter';

import { type Contact, type ContactKind, getDocumentCount } from './contactKinds';

interface ContactRowProps {
  kind: ContactKind;
  contact: Contact;
  balance: Big | undefined;
  onPress: () => void;
}

export function ContactRow({ kind, contact, balance, onPress }: ContactRowProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Row
      title={contact.name}
      subtitle={
        contact.phone ??
        contact.email ??
        formatter.formatCount(getDocumentCount(contact), kind.documentNoun)
      }
      leading={<Avatar name={contact.name} tone={kind.tone} />}
      value={balance && formatter.formatMoney(balance)}
      valueColor="negative"
      detail={balance && kind.balanceSuffix}
      isPending={isPending(contact)}
      onPress={onPress}
    />
  );
}
