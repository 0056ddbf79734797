import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { showToast } from '@/stores/feedback';

import type { Contact } from './contactKinds';

function openUrl(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast(failureMessage, 'warning'));
}

function callPhone(phone: string): void {
  openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`, "This device can't make calls.");
}

function composeMail(email: string): void {
  // An address may contain "?" or "&", which would start the URL's header fields.
  const address = encodeURIComponent(email).replace('%40', '@');
  openUrl(`mailto:${address}`, 'No mail app is set up on this phone.');
}

interface ContactCardProps {
  contact: Contact;
  onEdit: () => void;
}

export function ContactCard({ contact, onEdit }: ContactCardProps): ReactElement {
  const { phone, email, address, taxId, note } = contact;
  return (
    <RowGroup>
      {phone ? (
        <Row
          title={phone}
          subtitle="Tap to call"
          leading={<IconTile icon={Phone} />}
          onPress={() => callPhone(phone)}
        />
      ) : (
        <Row
          title="Add a phone number"
          titleColor="accent"
          leading={<IconTile icon={Phone} />}
          onPress={onEdit}
        />
      )}
      {email !== null && (
        <Row
          title="Send an e-mail"
          subtitle={email}
          leading={<IconTile icon={Mail} />}
          onPress={() => composeMail(email)}
        />
      )}
      {[
        { label: 'Address', text: address, icon: MapPin },
        { label: 'Tax ID', text: taxId, icon: Hash },
        { label: 'Note', text: note, icon: StickyNote },
      ].map(
        ({ label, text, icon }) =>
          text !== null && (
            <Row
              key={label}
              title={label}
              subtitle={text}
              leading={<IconTile icon={icon} tone="muted" />}
            />
          ),
      )}
    </RowGroup>
  );
}
