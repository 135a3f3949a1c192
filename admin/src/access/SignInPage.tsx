import { zodResolver } from '@hookform/resolvers/zod';
import { accountsApi, type signInDetails } from '@intro-network/contracts/accounts';
import { PASSWORD_LENGTH } from '@intro-network/contracts/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';

import { call } from '../core/api';
import { useWrite } from '../core/queries';
import { token } from '../core/session';
import { Failure } from '../kit/Failure';
import { Field } from '../kit/Field';
import { Page } from '../kit/Page';

/** Whoever follows the claim link may have no account yet, so there it also signs up. */
export function SignInPage({ claiming }: { claiming: boolean }) {
  const [isNew, setIsNew] = useState(false);
  const endpoint = isNew ? accountsApi.signUp : accountsApi.signIn;
  const action = isNew ? 'Create account' : 'Sign in';

  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(endpoint.body) });
  const entry = useWrite(async (body: z.infer<typeof signInDetails>) =>
    token.set((await call(endpoint, { body })).token),
  );
  const submit = handleSubmit(body => entry.mutate(body));

  return (
    <Page title={action} narrow>
      <p>
        {claiming
          ? 'This link makes the first curator. First choose the account that will hold the role.'
          : 'For curators. Use the same e-mail address and password as in the app.'}
      </p>
      <form className="stack" noValidate onSubmit={event => void submit(event)}>
        <Field label="E-mail address" error={formState.errors.email}>
          {control => (
            <input {...control} {...register('email')} type="email" autoComplete="email" />
          )}
        </Field>
        <Field
          label="Password"
          hint={isNew ? `At least ${PASSWORD_LENGTH.min} characters.` : undefined}
          error={formState.errors.password}>
          {control => (
            <input
              {...control}
              {...register('password')}
              type="password"
              autoComplete={isNew ? 'new-password' : 'current-password'}
            />
          )}
        </Field>
        <Failure error={entry.error} />
        <button className="primary" disabled={entry.isPending}>
          {action}
        </button>
        {claiming && (
          <button
            type="button"
            onClick={() => {
              entry.reset();
              setIsNew(!isNew);
            }}>
            {isNew ? 'I already have an account' : 'I have no account yet'}
          </button>
        )}
      </form>
    </Page>
  );
}
