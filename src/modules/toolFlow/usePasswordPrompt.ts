import { useState } from 'react';

export interface PasswordRequest {
  fileTitle: string;
  /** Why the last attempt to open the file failed. */
  error: unknown;
  isBusy: boolean;
  /** Without a password, the file is given up. */
  answer: (password?: string) => void;
}

interface PasswordPrompt {
  request: PasswordRequest | undefined;
  askPassword: (fileTitle: string, error: unknown) => Promise<string | undefined>;
  closePrompt: () => void;
}

/** The prompt stays open while a password is tried, so that a wrong one can be corrected. */
export function usePasswordPrompt(): PasswordPrompt {
  const [request, setRequest] = useState<PasswordRequest>();

  async function askPassword(fileTitle: string, error: unknown): Promise<string | undefined> {
    const password = await new Promise<string | undefined>(answer =>
      setRequest({ fileTitle, error, isBusy: false, answer }),
    );
    setRequest(current => current && { ...current, isBusy: true });
    return password;
  }

  return { request, askPassword, closePrompt: () => setRequest(undefined) };
}
