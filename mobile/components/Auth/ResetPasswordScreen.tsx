import { emailSchema, passwordResetSchema, type PasswordReset } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useSubmit } from '@/components/ui/useSubmit';
import { Refusal } from '@/stores/errors';
import { useSession } from '@/stores/hooks';
import { AuthFrame } from './AuthFrame';
import { MAILED_CODE_INPUT } from './mailed-code';
import { PasswordField } from './PasswordField';

const WORDS = {
  reset: {
    before: 'We will email you a code to set a new password.',
    after: 'If that address has an account, we emailed it a code.',
  },
  claim: {
    before:
      'If somebody signed up with your address and never confirmed it, a code gives you a new account of your own.',
    after: 'Type the code that we emailed, and choose your password.',
  },
};

/** Also how an address's owner takes it from an account that never confirmed it. */
export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const session = useSession();
  const startFresh = route.params?.startFresh;
  const words = startFresh ? WORDS.claim : WORDS.reset;
  const [hasAsked, setAsked] = useState(false);
  const [isInDoubt, setInDoubt] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params?.email ?? '', code: '', password: '', ownNumber: '' },
  });
  const submit = useSubmit(form, setPassword, { guardsLeaving: false });
  const submitAsNew = useSubmit(form, startNewAccount, { guardsLeaving: false });

  async function setPassword(reset: PasswordReset): Promise<void> {
    await session.resetPassword({ ...reset, startFresh }).catch((error: unknown) => {
      if (error instanceof Refusal && error.problem.code === 'account_in_doubt') setInDoubt(true);
      throw error;
    });
  }

  async function startNewAccount(reset: PasswordReset): Promise<void> {
    const isSure = await confirm({
      title: 'Start a new, empty account?',
      message: 'The stops and claims of the old one then open only with its old password.',
      label: 'Start empty',
      kind: 'danger',
    });
    if (isSure) await session.resetPassword({ ...reset, startFresh: true });
  }

  async function askForCode(): Promise<void> {
    if (!(await form.trigger('email'))) return;
    await session.requestResetCode(emailSchema.parse(form.getValues('email')));
    if (hasAsked) showToast({ title: 'A new code is on its way' });
    setAsked(true);
  }

  return (
    <AuthFrame message={hasAsked ? words.after : words.before}>
      <FormText control={form.control} name="email" label="Email" {...EMAIL_INPUT} autoComplete="email" />
      {hasAsked && (
        <>
          <FormText control={form.control} name="code" label="Code" {...MAILED_CODE_INPUT} />
          <PasswordField control={form.control} name="password" label="New password" isNew onSubmit={submit} />
          {isInDoubt && (
            <FormText control={form.control} name="ownNumber" label="MC or load number" onSubmitEditing={submit} />
          )}
          <Button label="Set password and sign in" onPress={submit} />
          {isInDoubt && <Button kind="secondary" label="It's not my account" onPress={submitAsNew} />}
        </>
      )}
      <Button
        kind={hasAsked ? 'secondary' : 'primary'}
        label={hasAsked ? 'Send another code' : 'Email me a code'}
        onPress={askForCode}
      />
      {!hasAsked && <Button kind="secondary" label="I have a code" onPress={() => setAsked(true)} />}
      <Button kind="quiet" label="Back to sign-in" onPress={() => navigation.popTo('SignIn')} />
    </AuthFrame>
  );
}
