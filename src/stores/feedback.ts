/** Toasts and confirmations. `FeedbackHost` shows them. */
import { create } from 'zustand';

import { RuleError } from '@/domain/errors';
import { StorageError } from '@/offline/storedValues';
import { ApiError } from '@/services/apiClient';

export interface Toast {
  message: string;
  tone: 'positive' | 'warning' | 'negative';
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, confirmation: null }));

/** The one place where an error becomes text for the user. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError || error instanceof ApiError || error instanceof StorageError) {
    return error.message;
  }
  console.error('Unexpected error', error);
  return 'Something went wrong. Please try again.';
}

export function showToast(message: string, tone: Toast['tone'] = 'positive'): void {
  useFeedbackStore.setState({ toast: { message, tone } });
}

export function showError(error: unknown): void {
  showToast(describeError(error), 'negative');
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useFeedbackStore.getState().confirmation?.resolve(false);
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useFeedbackStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    };
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}
