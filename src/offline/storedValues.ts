import type { KeyValueStorage } from '@/services/deviceServices';

/** Increase it, and migrate what users have stored, when a stored shape changes. */
export const FORMAT_VERSION = 1;

/** A write that the device's storage refused. `message` is shown to the user. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super("This phone couldn't save that. Free up some space and try again.", { cause });
    this.name = 'StorageError';
  }
}

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns undefined for text that is absent, damaged, or written in another format. */
export function parseValue(text: string | null | undefined): unknown {
  try {
    const stored: unknown = JSON.parse(text ?? '');
    const isEnvelope =
      typeof stored === 'object' && stored && 'formatVersion' in stored && 'value' in stored;
    return isEnvelope && stored.formatVersion === FORMAT_VERSION ? stored.value : undefined;
  } catch {
    return undefined;
  }
}

export async function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  await storage.writeValues([[key, serializeValue(value)]]).catch((cause: unknown) => {
    throw new StorageError(cause);
  });
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns each stored value by the part of its key after `prefix`. */
export async function readValuesWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, unknown>> {
  const keys = await listKeysWithPrefix(storage, prefix);
  const texts = await storage.readValues(keys);
  return new Map(keys.map((key, index) => [key.slice(prefix.length), parseValue(texts[index])]));
}

export async function removeValuesWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await storage.removeValues(await listKeysWithPrefix(storage, prefix));
}

/** Everything that belongs to one member on this device is stored under this prefix. */
export function getMemberPrefix(memberId: string): string {
  return `member/${memberId}/`;
}
