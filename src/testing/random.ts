import { createHash } from 'node:crypto';

import { RuleError } from '@/domain/errors';
import type { Table } from '@/domain/table';

/** Repeatable choices and ids. */
export class Random {
  private drawCount = 0;
  private idCount = 0;

  constructor(private seed: number) {}

  private drawIndex(count: number) {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest();
    return digest.readUInt32BE() % count;
  }

  drawInteger(minimum: number, maximum: number) {
    return minimum + this.drawIndex(maximum - minimum + 1);
  }

  drawBoolean(probabilityPct = 50) {
    return this.drawIndex(100) < probabilityPct;
  }

  /** From 1 up to `maximum`, with `scale` decimals. */
  drawDecimal(maximum: number, scale: number) {
    return (this.drawInteger(10 ** scale, maximum * 10 ** scale) / 10 ** scale).toFixed(scale);
  }

  pickValue<const Value>(values: readonly Value[]): Value {
    if (values.length === 0) throw new RuleError('no_candidate', 'values is empty');
    return values[this.drawIndex(values.length)];
  }

  /** Orders by version first, because the ids that the server assigns differ between runs. */
  pickRow<Row extends { id: string; version: number }>(
    table: Table<Row>,
    predicate: (row: Row) => unknown = () => true,
  ): Row {
    const rows = table.getAll().filter(predicate);
    rows.sort((left, right) => left.version - right.version || left.id.localeCompare(right.id));
    return this.pickValue(rows);
  }

  createId() {
    this.idCount += 1;
    return `5e000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  /** A unique text, by which a test can find a write's effect. */
  createLabel() {
    return `T${Number(this.createId().slice(-12))}`;
  }
}
