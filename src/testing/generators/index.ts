/** Random payloads for every mutation type except `leave_business`, which ends the session. */
import type { MutationType } from '@/domain/types';

import { PURCHASING_GENERATORS } from './purchasing';
import { SALES_GENERATORS } from './sales';
import { pickBranchId, STOCK_GENERATORS } from './stock';
import type { GeneratorContext, Generators } from './types';

function pickInvitedMemberId({ random, replica }: GeneratorContext) {
  return random.pickRow(replica.members, (member) => member.status === 'invited').id;
}

const ADMINISTRATION_GENERATORS = {
  update_business: ({ random }) => ({
    taxRatePct: random.pickValue(['3', '7.5']),
    taxBase: random.pickValue(['after_exchange', 'before_exchange']),
    roundingStep: random.pickValue([null, '0.05', '1']),
  }),
  create_branch: ({ random }) => ({ id: random.createId(), name: random.createLabel() }),
  update_branch: ({ random, replica }) => ({
    id: pickBranchId(random, replica),
    ...random.pickValue([{ name: random.createLabel() }, { active: false }]),
  }),
  set_reorder_level: ({ random, replica }) => ({
    branchId: pickBranchId(random, replica),
    category: 'Rings',
    level: random.drawInteger(0, 5),
  }),
  invite_member: ({ random }) => ({
    id: random.createId(),
    email: `${random.createLabel().toLowerCase()}@example.com`,
    name: 'Test member',
    role: 'sales',
  }),
  update_member: (context) => ({ id: pickInvitedMemberId(context), role: 'stock' }),
  remove_member: (context) => ({ id: pickInvitedMemberId(context) }),
} satisfies Generators;

export type GeneratedType = Exclude<MutationType, 'leave_business'>;

export const GENERATORS: Required<Pick<Generators, GeneratedType>> = {
  ...ADMINISTRATION_GENERATORS,
  ...STOCK_GENERATORS,
  ...SALES_GENERATORS,
  ...PURCHASING_GENERATORS,
};

export const GENERATED_TYPES = Object.keys(GENERATORS) as GeneratedType[];
