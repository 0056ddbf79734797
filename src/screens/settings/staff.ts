import type { Table } from '@/domain/table';
import type { Member, Role } from '@/domain/types';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Everything, including rates, voids, insights and staff.',
  sales: 'Sales, payments and customers. Sees stock, but no costs.',
  stock: 'Pieces, counts, transfers, purchases and vendors. No sales.',
};

/** Owners first, then by name. */
export function listStaff(members: Table<Member>): Member[] {
  return members
    .getAll()
    .filter((member) => member.status !== 'removed')
    .sort(
      (left, right) =>
        Number(right.role === 'owner') - Number(left.role === 'owner') ||
        left.name.localeCompare(right.name),
    );
}
