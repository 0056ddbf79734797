import { getBusinessDate } from '@/domain/dates';
import { RuleError } from '@/domain/errors';
import { getBusiness, PENDING_VERSION, type Replica } from '@/domain/replica';
import type {
  Branch,
  Business,
  Collection,
  Member,
  Mutation,
  Payment,
  RowByCollection,
  Schemas,
} from '@/domain/types';

const LABELS: Record<Collection, string> = {
  businesses: 'business',
  branches: 'branch',
  members: 'staff member',
  metalRates: 'rate',
  items: 'piece',
  rawLots: 'lot',
  lotMovements: 'movement',
  countSessions: 'count',
  customers: 'customer',
  sales: 'sale',
  reviewCases: 'review',
  vendors: 'vendor',
  purchaseOrders: 'purchase order',
};

export type MutationStamp = Pick<Mutation, 'id' | 'occurredAt' | 'lat' | 'lng'>;

/** A replica that one mutation is changing. Dropping the draft undoes the mutation. */
export class Draft {
  readonly business: Business;
  readonly member: Member;
  private rowCount = 0;

  constructor(
    public replica: Replica,
    memberId: string,
    readonly mutation: MutationStamp,
    /** True when a queued mutation is applied again, over rows that have changed since. */
    readonly isReplay: boolean,
  ) {
    this.business = getBusiness(replica);
    this.member = this.requireRow('members', memberId);
  }

  get occurredAt(): string {
    return this.mutation.occurredAt;
  }

  get businessDate(): string {
    return getBusinessDate(this.occurredAt, this.business.timeZone);
  }

  get author(): { memberId: string; memberName: string } {
    return { memberId: this.member.id, memberName: this.member.name };
  }

  get coordinates(): { lat: number | null; lng: number | null } {
    return { lat: this.mutation.lat ?? null, lng: this.mutation.lng ?? null };
  }

  /** A stand-in for an id that the server assigns. It is the same on every replay. */
  createProvisionalId(): string {
    this.rowCount += 1;
    return `${this.rowCount}-${this.mutation.id}`;
  }

  buildPayment({ id, method, amount }: Schemas['PaymentInput']): Payment {
    return {
      id,
      method,
      amount,
      ...this.author,
      at: this.occurredAt,
      businessDate: this.businessDate,
    };
  }

  requireRow<Name extends Collection>(collection: Name, id: string | null): RowByCollection[Name] {
    const row = this.replica[collection].get(id);
    if (!row) throw new RuleError('not_found', `This ${LABELS[collection]} no longer exists.`);
    return row;
  }

  requireActiveBranch(branchId: string): Branch {
    const branch = this.requireRow('branches', branchId);
    if (!branch.active)
      throw new RuleError('branch_inactive', `${branch.name} has been deactivated.`);
    return branch;
  }

  putRow<Name extends Collection>(collection: Name, row: RowByCollection[Name]): void {
    const table = this.replica[collection].applyChanges([{ ...row, version: PENDING_VERSION }]);
    this.replica = { ...this.replica, [collection]: table };
  }

  updateRow<Name extends Collection>(
    collection: Name,
    id: string,
    changes: Partial<RowByCollection[Name]>,
  ): void {
    this.putRow(collection, { ...this.requireRow(collection, id), ...changes });
  }

  deleteRow(collection: Collection, id: string): void {
    const table = this.replica[collection].applyChanges([], [id]);
    this.replica = { ...this.replica, [collection]: table };
  }
}
