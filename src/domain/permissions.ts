import type { Role } from './types';

/** `sell`: sales and customers. `manageStock`: stock edits, purchasing and costs. */
export type Permission = 'sell' | 'manageStock' | 'administer';

const PERMISSIONS_BY_ROLE: Record<Role, readonly Permission[]> = {
  owner: ['sell', 'manageStock', 'administer'],
  sales: ['sell'],
  stock: ['manageStock'],
};

/** A null `permission` is one that every role has. */
export function hasPermission(role: Role, permission: Permission | null): boolean {
  return permission === null || PERMISSIONS_BY_ROLE[role].includes(permission);
}
