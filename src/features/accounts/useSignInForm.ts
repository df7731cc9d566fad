import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { createSession } from '@/api/session';
import { addAccount } from '@/auth/accounts';
import { writeTokens } from '@/auth/tokens';
import { useServices } from '@/services/DeviceServices';

// The backend normalizes pasted identifiers and addresses, so the form only requires a value.
const signInSchema = z.object({
  identifier: z.string().trim().min(1, 'Enter your handle or email.'),
  password: z.string().min(1, 'Enter your password.'),
  serviceUrl: z.string().trim(),
  authFactorToken: z.string().trim(),
});

export type SignInValues = z.infer<typeof signInSchema>;

interface SignInForm {
  form: UseFormReturn<SignInValues>;
  isAuthFactorRequired: boolean;
  submitForm: () => void;
}

function getErrorField(error: unknown): keyof SignInValues | 'root' {
  if (hasErrorCode(error, 'INVALID_CREDENTIALS')) return 'password';
  if (hasErrorCode(error, 'AUTH_FACTOR_INVALID', 'AUTH_FACTOR_REQUIRED')) return 'authFactorToken';
  return 'root';
}

export function useSignInForm(
  initialValues: Pick<SignInValues, 'identifier' | 'serviceUrl'>,
  onSignedIn: (did: string) => void,
): SignInForm {
  const { backend, secureStorage } = useServices();
  const [isAuthFactorRequired, setIsAuthFactorRequired] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { ...initialValues, password: '', authFactorToken: '' },
  });

  async function signIn(values: SignInValues): Promise<void> {
    const session = await createSession(backend, {
      ...values,
      serviceUrl: values.serviceUrl || undefined,
      authFactorToken: values.authFactorToken || undefined,
    });
    await writeTokens(secureStorage, session.account.did, session);
    addAccount(session.account);
    onSignedIn(session.account.did);
  }

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'AUTH_FACTOR_REQUIRED') && !isAuthFactorRequired) {
      setIsAuthFactorRequired(true);
      return;
    }
    form.setError(getErrorField(error), { message: getErrorMessage(error) });
  }

  const handleSubmit = form.handleSubmit((values) => signIn(values).catch(handleError));
  return { form, isAuthFactorRequired, submitForm: () => void handleSubmit() };
}
