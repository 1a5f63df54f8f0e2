import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { requestSignInCode, signInWithCode, useAccountMutation } from '@/modules/account';
import { useSettings } from '@/modules/settings';
import { usePorts } from '@/ports/PortsContext';

const INLINE_ERROR = { isErrorShownInline: true };

export interface SignIn {
  /** The address that a code was sent to; null before that. */
  email: string | null;
  sendCode: (email: string) => void;
  submitCode: (code: string) => void;
  changeEmail: () => void;
  isSending: boolean;
  isVerifying: boolean;
  error: Error | null;
}

export function useSignIn(onCodeSent: () => void, onSignedIn: () => void): SignIn {
  const ports = usePorts();
  const { lang } = useSettings();
  // One requestId per code lets a retry succeed after a response was lost.
  const [attempt, setAttempt] = useState<{ email: string; requestId: string } | null>(null);
  const verify = useAccountMutation(signInWithCode, { meta: INLINE_ERROR });
  const send = useMutation({
    mutationFn: (email: string) => requestSignInCode(ports, email, lang),
    onMutate: verify.reset,
    onSuccess: (_result, email) => {
      setAttempt({ email, requestId: ports.createUuid() });
      onCodeSent();
    },
    meta: INLINE_ERROR,
  });
  return {
    email: attempt?.email ?? null,
    sendCode: send.mutate,
    submitCode: code => {
      send.reset();
      if (attempt) verify.mutate({ ...attempt, code }, { onSuccess: onSignedIn });
    },
    changeEmail: () => {
      verify.reset();
      setAttempt(null);
    },
    isSending: send.isPending,
    isVerifying: verify.isPending,
    error: send.error ?? verify.error,
  };
}
