import { zodResolver } from '@hookform/resolvers/zod';
import { signInByEmail } from '@mba/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { call } from '../../api/call';
import { queryClient } from '../../api/hooks';
import { useSession } from '../../api/session';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/Field';
import { ErrorNotice } from '../../ui/States';

export function SignInForm() {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { register, handleSubmit, unregister, formState } = useForm({
    resolver: zodResolver(signInByEmail.body),
    defaultValues: { email: useSession.getState().email ?? '' },
  });

  function startAgain() {
    setSentTo(null);
    unregister('code');
  }

  const signIn = useMutation({
    async mutationFn(body: { email: string; code?: string }) {
      const reply = await call(signInByEmail, { body });
      if (!('token' in reply)) return setSentTo(body.email);
      if (reply.user.role !== 'admin') {
        startAgain();
        throw new Error(`${body.email} is not an admin. Ask whoever runs the server to add it.`);
      }
      useSession.setState({ token: reply.token, email: body.email });
      void queryClient.invalidateQueries();
    },
  });

  return (
    <form noValidate className="flex flex-col gap-4" onSubmit={handleSubmit((body) => signIn.mutate(body))}>
      <TextField
        label="E-mail address"
        type="email"
        autoComplete="email"
        readOnly={sentTo !== null}
        error={formState.errors.email?.message}
        {...register('email')}
      />
      {sentTo && (
        <TextField
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          hint={`We sent it to ${sentTo}.`}
          error={formState.errors.code?.message}
          {...register('code')}
        />
      )}
      <ErrorNotice error={signIn.error} />
      <Button type="submit" variant="primary" busy={signIn.isPending}>
        {sentTo ? 'Sign in' : 'Send me a code'}
      </Button>
      {sentTo && (
        <Button variant="quiet" onClick={startAgain}>
          Get a new code
        </Button>
      )}
    </form>
  );
}
