import { captureRuleError, RuleError } from '@/domain/errors';
import type { Replica } from '@/domain/replica';
import type { MutationType, PayloadByType } from '@/domain/types';
import { applyNewMutation } from '@/offline/reducers';

import { createTestMutation, MEMBER_ID } from './builders';

export function applyWrite<Type extends MutationType>(
  replica: Replica,
  type: Type,
  payload: PayloadByType[Type],
) {
  return applyNewMutation(replica, MEMBER_ID, createTestMutation(type, payload));
}

/** Returns the error of the rule that refuses the write, or null if none does. */
export function findRefusal<Type extends MutationType>(
  replica: Replica,
  type: Type,
  payload: PayloadByType[Type],
) {
  const outcome = captureRuleError(() => applyWrite(replica, type, payload));
  return outcome instanceof RuleError ? outcome : null;
}
