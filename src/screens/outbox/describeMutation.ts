/** Turns a mutation into a jeweller's words. It accepts any payload and never throws on one. */
import FileQuestion from 'lucide-react-native/icons/file-question-mark';

import type { IconGlyph } from '@/components/Icon';
import { summarizeNames } from '@/domain/labels';

import { findMutationLabel } from './mutationLabels';
import {
  type DescriptionContext,
  type Detail,
  formatPayloadQuantity,
  listFieldDetails,
  listReferences,
} from './payloadDetails';
import { calculatePayloadTotals, type DescribedLine, listAmounts, listLines } from './payloadLines';
import { type MutationEnvelope, readPayload } from './readablePayload';

export interface MutationDescription {
  title: string;
  icon: IconGlyph;
  /** One line that tells this mutation from others of its type. It may be empty. */
  summary: string;
  /** The amount or quantity that it moves. */
  figure: string | undefined;
  details: Detail[];
  lines: DescribedLine[];
  amounts: Detail[];
  /** False if the type is unknown or part of the payload is invalid. */
  isComplete: boolean;
}

export function describeMutation(
  mutation: MutationEnvelope,
  context: DescriptionContext,
): MutationDescription {
  const { replica, formatter } = context;
  const label = findMutationLabel(mutation.type);
  const { payload, isComplete } = readPayload(mutation.payload);
  const ids = label?.subject ? { ...payload, [label.subject]: payload.id } : payload;
  // A pending deletion has already removed its row from `replica`.
  const missingText = mutation.type.startsWith('delete_') ? 'Deleted on this phone' : undefined;
  const references = listReferences(ids, replica, missingText);
  const fields = listFieldDetails(payload, mutation.type.startsWith('update_'), context);
  const lines = listLines(payload, context);
  const totals = calculatePayloadTotals(payload, formatter.currencyScale);
  const amount = totals?.total ?? payload.amount ?? payload.refund?.amount;

  const subjectName = payload.name ?? payload.description ?? references[0]?.value ?? payload.email;
  const summary = [subjectName, summarizeNames(lines.map((line) => line.title))].filter(Boolean);
  return {
    title: label?.title ?? 'Unknown change',
    icon: label?.icon ?? FileQuestion,
    summary: summary.join(' · ') || fields.map((field) => field.label).join(', '),
    figure: amount ? formatter.formatMoney(amount) : formatPayloadQuantity(payload, context),
    details: [...references, ...fields],
    lines,
    amounts: listAmounts(payload, totals, formatter),
    isComplete: isComplete && label !== undefined,
  };
}
