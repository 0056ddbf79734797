import { useRef, useState } from 'react';

import { showError } from '@/stores/feedback';

/** Runs a button's action once at a time, and shows its failure in a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): [run: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // State changes on the next render, which a second tap can precede.
  const isLocked = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    void action(...actionArguments)
      .catch(showError)
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return [run, isRunning];
}
