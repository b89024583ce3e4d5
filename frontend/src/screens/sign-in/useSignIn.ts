import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { SocialProvider } from '../../shared/ports/device';
import type { Ports } from '../../shared/ports/Ports';
import { logFailure } from '../../shared/services/notices';
import { signInWithProvider, submitCredentials } from './SignInService';
import { CREDENTIAL_SCHEMAS, type Mode } from './SignInTransform';

type Way = Mode | SocialProvider;

interface Attempt {
  busy?: Way;
  done?: Way;
  error?: unknown;
}

export function useSignIn(ports: Ports) {
  const [mode, setMode] = useState<Mode>('signIn');
  const [attempt, setAttempt] = useState<Attempt>({});
  const form = useForm({
    resolver: zodResolver(CREDENTIAL_SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });

  async function run(way: Way, action: () => Promise<void>): Promise<void> {
    setAttempt({ busy: way });
    try {
      await action();
      setAttempt({ done: way });
    } catch (error) {
      logFailure(error);
      setAttempt({ error });
    }
  }

  const submit = form.handleSubmit(given => run(mode, () => submitCredentials(ports, mode, given)));
  return {
    mode,
    attempt,
    form,
    submit: () => void submit(),
    continueWith: (provider: SocialProvider) =>
      void run(provider, () => signInWithProvider(ports, provider)),
    switchTo: (next: Mode) => {
      setMode(next);
      setAttempt({});
      form.clearErrors();
    },
  };
}
