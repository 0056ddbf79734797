import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ChipRow, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import type { ReviewCase } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow, useTable } from '@/hooks/useReplica';
import { WORKING_SET_DAYS } from '@/offline/pruning';
import { MutationSheet } from '@/screens/outbox/MutationSheet';
import { parseMutationJson } from '@/screens/outbox/readablePayload';

import { DecisionButtons, ReviewCaseRow } from './ReviewCaseRow';
import { type Decision, formatAuthorship } from './reviewKinds';
import { useReviewDecisions } from './useReviewDecisions';

interface RejectedContentSheetProps {
  reviewCase: ReviewCase;
  onDecide: (decision: Decision) => void;
  onClose: () => void;
}

function RejectedContentSheet({
  reviewCase,
  onDecide,
  onClose,
}: RejectedContentSheetProps): ReactElement {
  const formatter = useFormatter();
  const { mutationJson, message, kind, resolution } = reviewCase;
  const mutation = useMemo(() => parseMutationJson(mutationJson), [mutationJson]);
  return (
    <MutationSheet
      mutation={mutation}
      subtitle={formatAuthorship(reviewCase, formatter)}
      banner={<Banner tone="warning" message={message} />}
      footer={!resolution && <DecisionButtons kind={kind} onDecide={onDecide} />}
      onClose={onClose}
    />
  );
}

export function ReviewScreen(): ReactElement {
  const reviewCases = useTable('reviewCases');
  const [isSettledShown, setIsSettledShown] = useState(false);
  const [contentCaseId, setContentCaseId] = useState<string | null>(null);
  const contentCase = useRow('reviewCases', contentCaseId);
  const { startDecision, decisionSheet } = useReviewDecisions();
  const { openCases, settledCases } = useMemo(() => {
    const sortedCases = [...reviewCases.getAll()].sort((left, right) =>
      left.at + left.id < right.at + right.id ? 1 : -1,
    );
    return {
      openCases: sortedCases.filter((reviewCase) => !reviewCase.resolution),
      settledCases: sortedCases.filter((reviewCase) => reviewCase.resolution),
    };
  }, [reviewCases]);

  const filterOptions = [
    { value: false, label: `Open · ${openCases.length}` },
    { value: true, label: `Settled · ${settledCases.length}` },
  ];
  return (
    <>
      <ListScreen
        title="Review"
        label="For the owner"
        toolbar={
          <ChipRow>
            <ChoiceChips
              options={filterOptions}
              value={isSettledShown}
              onChange={setIsSettledShown}
            />
          </ChipRow>
        }
        scrollResetKey={String(isSettledShown)}
        rows={isSettledShown ? settledCases : openCases}
        renderRow={(reviewCase) => (
          <ReviewCaseRow
            reviewCase={reviewCase}
            onDecide={(decision) => startDecision(reviewCase, decision)}
            onOpenContent={() => setContentCaseId(reviewCase.id)}
          />
        )}
        emptyState={
          isSettledShown ? (
            <EmptyState
              icon={Archive}
              title="Nothing settled lately"
              message={`What you decide stays here for ${WORKING_SET_DAYS} days.`}
            />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              tone="positive"
              title="Nothing to review"
              message="If a sale made offline clashes with another phone's work, it is kept and shown here."
            />
          )
        }
      />
      {contentCase && (
        <RejectedContentSheet
          reviewCase={contentCase}
          onDecide={(decision) => {
            setContentCaseId(null);
            startDecision(contentCase, decision);
          }}
          onClose={() => setContentCaseId(null)}
        />
      )}
      {decisionSheet}
    </>
  );
}
