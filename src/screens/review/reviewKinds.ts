/** How each kind of review case reads, and the decisions that settle it. */
import FileX from 'lucide-react-native/icons/file-x';
import Gem from 'lucide-react-native/icons/gem';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import type { IconGlyph } from '@/components/Icon';
import type { Formatter } from '@/domain/formatter';
import type { ReviewCase } from '@/domain/types';

export const DECISION_LABELS = {
  assign_item: 'Name the piece',
  assign_customer: 'Name the customer',
  record_refund: 'Record the rest',
  accept: 'Accept',
  mark_handled: 'Mark handled',
  void: 'Void',
};

export type Decision = keyof typeof DECISION_LABELS;

/** The decisions that close a case and change nothing else. */
export type Acceptance = Extract<Decision, 'accept' | 'mark_handled'>;

export function isAcceptance(decision: Decision): decision is Acceptance {
  return decision === 'accept' || decision === 'mark_handled';
}

interface ReviewKind {
  title: string;
  icon: IconGlyph;
  /** Precedes the member's name. */
  authorPrefix: string;
  /** What the owner should consider. */
  guidance: string;
  mainDecision: Decision;
  otherDecision?: Decision;
}

export const REVIEW_KINDS: Record<ReviewCase['kind'], ReviewKind> = {
  item_unavailable: {
    title: 'A billed piece was not available',
    icon: Gem,
    authorPrefix: 'Billed by',
    guidance: 'Name the piece that was really handed over, or void the invoice.',
    mainDecision: 'assign_item',
    otherDecision: 'void',
  },
  price_changed: {
    title: 'Billed at a different price',
    icon: Tag,
    authorPrefix: 'Billed by',
    guidance: 'The invoice keeps the price that the customer saw.',
    mainDecision: 'accept',
    otherDecision: 'void',
  },
  customer_unknown: {
    title: 'An invoice has no customer',
    icon: UserRoundSearch,
    authorPrefix: 'Billed by',
    guidance: 'Name the customer to add it to their history and balance.',
    mainDecision: 'assign_customer',
  },
  refund_mismatch: {
    title: "A refund doesn't match the payments",
    icon: Undo2,
    authorPrefix: 'Voided by',
    guidance: 'Record the difference once it has changed hands.',
    mainDecision: 'record_refund',
    otherDecision: 'mark_handled',
  },
  write_rejected: {
    title: 'Not in your books',
    icon: FileX,
    authorPrefix: 'Entered by',
    guidance: 'Money or goods may have moved. Enter it again if they did.',
    mainDecision: 'mark_handled',
  },
};

const RESOLUTION_LABELS: Record<NonNullable<ReviewCase['resolution']>, string> = {
  accepted: 'Accepted',
  item_assigned: 'Piece named',
  customer_assigned: 'Customer named',
  refund_recorded: 'Refund recorded',
  voided: 'Invoice voided',
};

/** Returns null for an open case. */
export function getResolutionLabel({ kind, resolution }: ReviewCase): string | null {
  if (resolution === 'accepted' && kind !== 'price_changed') return 'Handled';
  return resolution && RESOLUTION_LABELS[resolution];
}

/** "Billed by Test member · 11 Jan, 14:30". */
export function formatAuthorship(reviewCase: ReviewCase, formatter: Formatter): string {
  const time = formatter.formatDateTime(reviewCase.at, 'D\u00a0MMM,\u00a0HH:mm');
  return `${REVIEW_KINDS[reviewCase.kind].authorPrefix} ${reviewCase.memberName} · ${time}`;
}
