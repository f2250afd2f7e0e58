import { credentialsSchema, type Credentials } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import type { ScreenProps } from '@/components/routes';
import { LegalLinks } from '@/components/shared/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { withdrawQuestions } from '@/components/ui/Dialog';
import { EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { Refusal } from '@/stores/errors';
import { useSession } from '@/stores/hooks';
import { AuthFrame } from './AuthFrame';
import { PasswordField } from './PasswordField';

/** Sign-in and Sign-up. */
export function CredentialsScreen({ route, navigation }: ScreenProps<'SignIn' | 'SignUp'>): ReactElement {
  const isNew = route.name === 'SignUp';
  const session = useSession();
  const ending = useStore(session.store, (state) => state.ending);
  const email = session.store.getState().endedEmail ?? '';
  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email, password: '' } });
  const submit = useSubmit(form, isNew ? signUp : session.signIn, { guardsLeaving: false });
  const [takenEmail, setTakenEmail] = useState<string | null>(null);
  // The server can end a session while one of its screens is asking something.
  useEffect(withdrawQuestions, []);

  async function signUp(credentials: Credentials): Promise<void> {
    setTakenEmail(null);
    await session.signUp(credentials).catch((error: unknown) => {
      if (error instanceof Refusal && error.problem.code === 'email_taken') setTakenEmail(credentials.email);
      throw error;
    });
  }

  return (
    <AuthFrame message={isNew ? 'Create your free account.' : 'Stamp the wait. Get paid for it.'}>
      {ending === 'deleted' && !isNew && (
        <Banner
          tone="neutral"
          icon="trash-outline"
          title="Your account is deleted"
          message="Nothing of it is left on this phone."
        />
      )}
      {ending === 'ended' && !isNew && (
        <Banner
          title="You were signed out"
          message="Your stops are still on this phone. Sign in again, or if the account is gone, sign up with the same email."
        />
      )}
      <FormText
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" isNew={isNew} onSubmit={submit} />
      <Button label={isNew ? 'Create account' : 'Sign in'} onPress={submit} />
      {isNew ? (
        <>
          {takenEmail && (
            <Button
              kind="secondary"
              label="It's my email, but not my account"
              onPress={() => navigation.navigate('ResetPassword', { email: takenEmail, startFresh: true })}
            />
          )}
          <Button kind="quiet" label="I already have an account" onPress={() => navigation.goBack()} />
          <LegalLinks serverUrl={session.device.serverUrl} />
        </>
      ) : (
        <>
          <Button kind="secondary" label="Sign up" onPress={() => navigation.navigate('SignUp')} />
          <Button
            kind="quiet"
            label="Forgot your password?"
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        </>
      )}
    </AuthFrame>
  );
}
