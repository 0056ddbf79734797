import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { MainCard } from '@/components/Card';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { ApiError } from '@/services/apiClient';
import { describeError, showToast } from '@/stores/feedback';

import { CODE_LENGTH, CodeCells } from './CodeCells';
import { ResendButton } from './ResendButton';
import { SignInFrame } from './SignInFrame';

const UNAUTHORIZED_STATUS = 401;

export function CodeScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { session, services } = useRuntime();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate: verifyCode, isPending: isVerifying } = useMutation({
    mutationFn: (completeCode: string) => session.verifyCode(email, completeCode),
    onMutate: () => setErrorMessage(null),
    onError: (error) => {
      services.playHaptic('error');
      setErrorMessage(describeError(error));
      // After any other failure the code may still be valid, and stays for another attempt.
      if (error instanceof ApiError && error.status === UNAUTHORIZED_STATUS) setCode('');
    },
  });

  function changeCode(newCode: string): void {
    if (isVerifying || newCode === code) return;
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
  }

  async function resendCode(): Promise<void> {
    await session.requestCode(email);
    setCode('');
    setErrorMessage(null);
    showToast('A new code is on its way');
  }

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <SignInFrame title="Check your e-mail" message={`Enter the code we sent to\n${email}`}>
      <VStack gap={8}>
        <MainCard>
          <CodeCells code={code} hasError={errorMessage !== null} onChange={changeCode} />
          {errorMessage !== null && (
            <Text variant="caption" color="negative" align="center" role="alert">
              {errorMessage}
            </Text>
          )}
          {code.length === CODE_LENGTH ? (
            <Button
              variant="link"
              label={isVerifying ? 'Checking' : 'Try again'}
              isLoading={isVerifying}
              onPress={() => verifyCode(code)}
            />
          ) : null}
          <ResendButton onResend={resendCode} />
        </MainCard>
        <Button
          variant="link"
          label="Use another e-mail"
          onPress={() => router.dismissTo('/sign-in')}
        />
      </VStack>
    </SignInFrame>
  );
}
