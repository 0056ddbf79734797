/** The two containers of a form. Both show its error and ask before discarding typed text. */
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import type { FormStatus } from '@/hooks/useAppForm';
import { confirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { Sheet, type SheetProps } from '../Sheet';

interface FormFooterProps {
  form: FormStatus;
  submitLabel: string;
  isDestructive?: boolean;
  /** Pinned above the submit button: a live total. */
  summary?: ReactNode;
}

function FormFooter({ form, submitLabel, isDestructive, summary }: FormFooterProps): ReactElement {
  return (
    <>
      {form.errorMessage !== undefined && <Banner tone="negative" message={form.errorMessage} />}
      {summary}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        icon={isDestructive ? undefined : Check}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export function FormScreen(
  props: PropsWithChildren<ScreenHeaderProps & FormFooterProps>,
): ReactElement {
  const { title, label, isRoot, actions, form, children } = props;
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen
      isForm
      title={title}
      label={label}
      isRoot={isRoot}
      actions={actions}
      footer={<FormFooter {...props} />}
    >
      {children}
    </Screen>
  );
}

export function FormSheet(
  props: Omit<SheetProps, 'footer' | 'toolbar'> & FormFooterProps,
): ReactElement {
  const { title, subtitle, form, onClose, children } = props;

  async function requestClose(): Promise<void> {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      footer={<FormFooter {...props} />}
    >
      {children}
    </Sheet>
  );
}
