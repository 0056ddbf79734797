/**
 * The confirmed rows on disk. Changed chunks are written under new keys, and one write of the
 * manifest then switches to them, so a crash at any point leaves a whole snapshot: the old or the new.
 */
import { createId } from '@/domain/ids';
import { COLLECTIONS, EMPTY_REPLICA, mapTables, type Replica } from '@/domain/replica';
import { type Chunk, type Identified, Table } from '@/domain/table';
import type { Collection } from '@/domain/types';
import type { KeyValueStorage } from '@/services/deviceServices';

import {
  getMemberPrefix,
  listKeysWithPrefix,
  parseValue,
  removeValuesWithPrefix,
  writeValue,
} from './storedValues';

/** Android reads at most 2 MB per value, and a UTF-16 unit takes up to 3 bytes. */
const MAX_PART_LENGTH = 500_000;

export interface Snapshot {
  replica: Replica;
  cursor: string;
  /** Mutations whose outcome `replica` already shows, and which may still be in the stored outbox. */
  acknowledgedIds: string[];
  clockOffsetMs: number;
}

interface Manifest extends Omit<Snapshot, 'replica'> {
  /** By collection, then by chunk index: the names of the parts that hold the chunk's JSON. */
  partNames: Record<string, string[][]>;
}

function splitIntoParts(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const end = start + MAX_PART_LENGTH;
    // Native storage would corrupt half of a surrogate pair.
    const safeEnd = (text.codePointAt(end - 1) ?? 0) > 0xffff ? end - 1 : end;
    parts.push(text.slice(start, safeEnd));
    start = safeEnd;
  }
  return parts;
}

function parseChunk<Row extends Identified>(parts: (string | null | undefined)[]): Chunk<Row> {
  const chunk = new Map<string, Row>();
  if (parts.length === 0) return chunk;
  if (parts.some((part) => !part)) throw new SyntaxError('a part of a stored chunk is missing');
  // The text was serialized from rows of this collection, under the manifest's format version.
  for (const row of JSON.parse(parts.join('')) as Row[]) chunk.set(row.id, row);
  return chunk;
}

export class ReplicaStorage {
  private readonly prefix: string;
  private saved: { replica: Replica; manifest: Manifest } | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.prefix = `${getMemberPrefix(memberId)}replica/`;
  }

  private get manifestKey(): string {
    return `${this.prefix}manifest`;
  }

  private listPartKeys(manifest: Manifest): string[] {
    return Object.values(manifest.partNames)
      .flat(2)
      .map((name) => this.prefix + name);
  }

  /** Returns null if there is no snapshot or it is damaged; the caller downloads a new one. */
  async loadSnapshot(): Promise<Snapshot | null> {
    try {
      const [text] = await this.storage.readValues([this.manifestKey]);
      // `parseValue` has checked the format version.
      const manifest = parseValue(text) as Manifest | undefined;
      if (!manifest) return null;
      const keys = this.listPartKeys(manifest);
      const texts = await this.storage.readValues(keys);
      const textByKey = new Map(keys.map((key, index) => [key, texts[index]]));
      const replica = mapTables(EMPTY_REPLICA, (_, collection) => {
        const chunkParts = manifest.partNames[collection];
        if (!chunkParts) throw new SyntaxError(`the manifest has no collection ${collection}`);
        return new Table(
          chunkParts.map((names) =>
            parseChunk(names.map((name) => textByKey.get(this.prefix + name))),
          ),
        );
      });
      this.saved = { replica, manifest };
      return { ...manifest, replica };
    } catch (error) {
      console.warn('The stored replica is unreadable and will be downloaded again', error);
      return null;
    }
  }

  async saveSnapshot({ replica, ...metadata }: Snapshot): Promise<void> {
    // Parts of an interrupted or damaged save would otherwise take the space that this one needs.
    if (!this.saved) await this.removeSnapshot();
    const writes: [string, string][] = [];
    const generation = createId().slice(0, 8);

    const storeChunk = (
      collection: Collection,
      chunk: Chunk<Identified>,
      index: number,
    ): string[] => {
      const isUnchanged =
        chunk === (this.saved?.replica ?? EMPTY_REPLICA)[collection].chunks[index];
      if (isUnchanged) return this.saved?.manifest.partNames[collection]?.[index] ?? [];
      return splitIntoParts(JSON.stringify(Array.from(chunk.values()))).map((part) => {
        const name = `${generation}.${writes.length}`;
        writes.push([this.prefix + name, part]);
        return name;
      });
    };

    const manifest: Manifest = { ...metadata, partNames: {} };
    for (const collection of COLLECTIONS) {
      const { chunks } = replica[collection];
      manifest.partNames[collection] = chunks.map((chunk, index) =>
        storeChunk(collection, chunk, index),
      );
    }
    try {
      await this.storage.writeValues(writes);
      await writeValue(this.storage, this.manifestKey, manifest);
      this.saved = { replica, manifest };
    } finally {
      await this.removeUnreferencedParts();
    }
  }

  private async removeUnreferencedParts(): Promise<void> {
    const referencedKeys = new Set(this.saved ? this.listPartKeys(this.saved.manifest) : []);
    const keys = await listKeysWithPrefix(this.storage, this.prefix);
    await this.storage.removeValues(
      keys.filter((key) => key !== this.manifestKey && !referencedKeys.has(key)),
    );
  }

  async removeSnapshot(): Promise<void> {
    this.saved = undefined;
    await this.storage.removeValues([this.manifestKey]);
    await removeValuesWithPrefix(this.storage, this.prefix);
  }
}
