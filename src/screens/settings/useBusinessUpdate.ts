import { useState } from 'react';

import { pickChangedFields } from '@/domain/changedFields';
import type { Schemas } from '@/domain/types';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/feedback';

/** Returns a form's submit handler, which sends the fields that differ from when the form opened. */
export function useBusinessUpdate<Values extends Schemas['UpdateBusiness']>(
  currentValues: Values,
): (values: Values) => Promise<void> {
  const workspace = useWorkspace();
  const [initialValues] = useState(currentValues);
  return async (values) => {
    const changes = pickChangedFields(initialValues, values);
    if (Object.keys(changes).length === 0) return;
    await workspace.submit('update_business', changes);
    showToast('Settings saved');
  };
}
