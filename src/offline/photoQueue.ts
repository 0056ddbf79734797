/**
 * A member's photos that have not reached the server.
 *
 * A photo's entry is stored before its file and removed after it, so no file is left untracked.
 */
import { createStore } from 'zustand/vanilla';

import { createId } from '@/domain/ids';
import type { Table } from '@/domain/table';
import type { Item } from '@/domain/types';
import { type ApiClient, ApiError, readResponse } from '@/services/apiClient';
import type { PhotoFiles } from '@/services/deviceServices';

import type { LocalValue, LocalValues } from './localValues';
import { calculateRetryDelayMs } from './retryDelay';
import { StorageError } from './storedValues';
import { TaskQueue } from './taskQueue';

/** Statuses with which the server refuses the photo itself, or this role's right to upload. */
const REJECTION_STATUSES = [400, 403, 413, 415, 422];
const MISSING_FILE_MESSAGE = 'The photo is no longer on this phone.';

export interface PhotoEntry {
  id: string;
  itemId: string;
  /** A `draft` belongs to a form that has not been saved, and is not uploaded. */
  status: 'draft' | 'queued' | 'rejected';
  /** Why a `rejected` photo was refused, as text for the user. */
  message?: string;
}

export const PHOTO_ENTRIES: LocalValue<PhotoEntry[]> = { name: 'photoEntries', defaultValue: [] };

function isRejection(error: unknown): error is ApiError {
  // Code `unavailable` is a proxy's own error page, which says nothing about the photo.
  return (
    error instanceof ApiError &&
    error.code !== 'unavailable' &&
    REJECTION_STATUSES.includes(error.status ?? 0)
  );
}

export class PhotoQueue {
  readonly store = createStore(() => ({ isUploading: false }));
  private readonly uploadRounds = new TaskQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly files: PhotoFiles,
    private readonly localValues: LocalValues,
  ) {}

  private getEntries(): PhotoEntry[] {
    return this.localValues.getValue(PHOTO_ENTRIES);
  }

  private async updateEntries(
    photoIds: readonly string[],
    changes: Pick<PhotoEntry, 'status' | 'message'>,
  ): Promise<void> {
    if (!this.getEntries().some(({ id }) => photoIds.includes(id))) return;
    await this.localValues.updateValue(PHOTO_ENTRIES, (entries) =>
      entries.map((entry) => (photoIds.includes(entry.id) ? { ...entry, ...changes } : entry)),
    );
  }

  /** Keeps a picked photo for an open form, and returns its id. Throws a `StorageError`. */
  async addDraft(itemId: string, temporaryUri: string): Promise<string> {
    const entry: PhotoEntry = { id: createId(), itemId, status: 'draft' };
    try {
      await this.localValues.updateValue(PHOTO_ENTRIES, (entries) => [...entries, entry]);
      await this.files.storePhoto(entry.id, temporaryUri);
    } catch (cause) {
      await this.discardPhotos(({ id }) => id === entry.id);
      throw new StorageError(cause);
    }
    return entry.id;
  }

  /** Queues the drafts of a saved item, or retries queued and rejected photos at once. */
  async enqueuePhotos(photoIds: readonly string[]): Promise<void> {
    try {
      await this.updateEntries(photoIds, { status: 'queued', message: undefined });
    } finally {
      void this.requestUpload();
    }
  }

  /** Deletes the files and entries of the photos that satisfy `predicate`. */
  async discardPhotos(predicate: (entry: PhotoEntry) => boolean): Promise<void> {
    const photoIds = this.getEntries()
      .filter(predicate)
      .map(({ id }) => id);
    if (photoIds.length === 0) return;
    for (const photoId of photoIds) await this.files.deletePhoto(photoId);
    await this.localValues.updateValue(PHOTO_ENTRIES, (entries) =>
      entries.filter(({ id }) => !photoIds.includes(id)),
    );
  }

  /** At start-up: a draft is queued if its item was saved with it, and discarded otherwise. */
  async recoverDrafts(items: Table<Item>): Promise<void> {
    const savedIds = this.getEntries()
      .filter(({ id, itemId, status }) => {
        return status === 'draft' && items.get(itemId)?.photoIds.includes(id);
      })
      .map(({ id }) => id);
    await this.updateEntries(savedIds, { status: 'queued' });
    await this.discardPhotos(({ status }) => status === 'draft');
  }

  /** Resolves when each queued photo has been attempted. It never rejects. */
  requestUpload(): Promise<void> {
    return this.uploadRounds.runTask(async () => {
      clearTimeout(this.retryTimer);
      const isComplete = await this.uploadQueuedPhotos();
      this.store.setState({ isUploading: false });
      this.failureCount = isComplete ? 0 : this.failureCount + 1;
      if (isComplete || this.isStopped) return;
      const delayMs = calculateRetryDelayMs(this.failureCount);
      this.retryTimer = setTimeout(() => void this.requestUpload(), delayMs);
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Returns false if a photo needs another attempt. */
  private async uploadQueuedPhotos(): Promise<boolean> {
    let isComplete = true;
    for (const { id, status } of this.getEntries()) {
      if (status !== 'queued' || this.isStopped) continue;
      this.store.setState({ isUploading: true });
      try {
        await this.uploadPhoto(id);
      } catch (error) {
        isComplete = false;
        // With no response at all, the remaining photos would fail in the same way.
        if (error instanceof ApiError && error.status === null) break;
        if (!(error instanceof ApiError || error instanceof StorageError)) {
          console.error(`Upload of photo ${id} failed with an unexpected error`, error);
        }
      }
    }
    return isComplete;
  }

  private async uploadPhoto(photoId: string): Promise<void> {
    const file = await this.files.readPhoto(photoId);
    const message = file ? await this.sendPhoto(photoId, file) : MISSING_FILE_MESSAGE;
    // After a sign-out the entry stays queued, and repeating an upload is harmless.
    if (this.isStopped) return;
    if (message === null) await this.discardPhotos(({ id }) => id === photoId);
    else await this.updateEntries([photoId], { status: 'rejected', message });
  }

  /** Returns null on success, or the server's reason for rejecting the photo. */
  private async sendPhoto(photoId: string, file: Blob): Promise<string | null> {
    const request = this.api.POST('/photos', {
      // The generated type of a binary field is `string`, so `file` carries only the file name.
      body: { id: photoId, file: `${photoId}.jpg` },
      bodySerializer: (body) => {
        const formData = new FormData();
        formData.append('id', body.id);
        formData.append('file', file, body.file);
        return formData;
      },
    });
    try {
      await readResponse(request);
      return null;
    } catch (error) {
      if (isRejection(error)) return error.message;
      throw error;
    }
  }
}
