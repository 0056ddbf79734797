import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MainCard } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { EMAIL_SCHEMA } from '@/domain/fieldSchemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useRuntime, useSessionState } from '@/hooks/useRuntime';
import type { AccessLoss } from '@/offline/syncScheduler';
import { getGreeting } from '@/screens/home/greeting';

import { SignInFrame } from './SignInFrame';

const SIGN_IN_SCHEMA = z.object({ email: EMAIL_SCHEMA });

const EXPLANATIONS: Record<AccessLoss, { title: string; message: string }> = {
  member_removed: {
    title: "You're no longer on this shop's staff.",
    message: 'Its data is off this phone, and any unsynced sales went to the owner.',
  },
  session_expired: {
    title: 'Your sign-in has expired.',
    message: 'Sign in again, and your waiting changes will be sent.',
  },
};

export function SignInScreen(): ReactElement {
  const { session } = useRuntime();
  const state = useSessionState();
  const [greeting] = useState(() => getGreeting(new Date().getHours()));
  const form = useAppForm({
    schema: SIGN_IN_SCHEMA,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await session.requestCode(email);
      router.push({ pathname: '/sign-in/code', params: { email } });
    },
  });
  return (
    <SignInFrame title={greeting} message="Sign in, or open a new shop.">
      {state.status === 'signed_out' && state.reason && (
        <Banner tone="warning" {...EXPLANATIONS[state.reason]} />
      )}
      <MainCard>
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          placeholder="name@example.com"
          onSubmit={form.submit}
        />
        {form.errorMessage !== undefined && <Banner tone="negative" message={form.errorMessage} />}
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
        <Text variant="caption" align="center">
          No password. We send you a code.
        </Text>
      </MainCard>
    </SignInFrame>
  );
}
