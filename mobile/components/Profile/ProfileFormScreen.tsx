import {
  blankAsNull,
  dollarsText,
  freeMinText,
  profileSchema,
  typedFreeMinSchema,
  typedRateSchema,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/components/routes';
import { TermsFields } from '@/components/shared/TermsFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CODE_INPUT, EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useSession, useUser } from '@/stores/hooks';

const formSchema = profileSchema.pick({ replyEmail: true }).extend({
  name: profileSchema.shape.name.min(1, 'Enter your name.'),
  company: blankAsNull(profileSchema.shape.company),
  mcNumber: blankAsNull(profileSchema.shape.mcNumber),
  remitTo: blankAsNull(profileSchema.shape.remitTo),
  defaultFreeMin: typedFreeMinSchema,
  defaultRateCents: typedRateSchema,
});

/** Profile setup after sign-up, and editing it later. */
export function ProfileFormScreen({ route, navigation }: ScreenProps<'ProfileSetup' | 'EditProfile'>): ReactElement {
  const isSetup = route.name === 'ProfileSetup';
  const session = useSession();
  const { profile } = useAccount();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: user.name,
      company: user.company ?? '',
      mcNumber: user.mcNumber ?? '',
      remitTo: user.remitTo ?? '',
      replyEmail: user.replyEmail,
      defaultFreeMin: freeMinText(user.defaultFreeMin),
      defaultRateCents: isSetup ? '' : dollarsText(user.defaultRateCents),
    },
  });
  const { control } = form;
  const submit = useSubmit(form, async (_, changes) => {
    await profile.save(changes);
    if (!isSetup) navigation.goBack();
  });

  return (
    <Screen
      title={isSetup ? 'Set up your profile' : 'Edit profile'}
      subtitle="This goes on your invoices"
      footer={<Button label={isSetup ? 'Continue' : 'Save profile'} onPress={submit} />}
    >
      <Card title="You">
        <FormText control={control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <FormText
          control={control}
          name="company"
          label="Company (optional)"
          autoComplete="organization"
          autoCapitalize="words"
        />
      </Card>
      <Card title="Your usual terms">
        <TermsFields control={control} freeMin="defaultFreeMin" rate="defaultRateCents" />
        <Text variant="small" color="secondary">
          New stops start with these. Stops you already have keep their own.
        </Text>
      </Card>
      <Card title="Getting paid">
        <FormText control={control} name="mcNumber" label="MC or DOT number (optional)" {...CODE_INPUT} />
        <FormText
          control={control}
          name="replyEmail"
          label="Reply-to email"
          hint="Brokers' replies go here."
          {...EMAIL_INPUT}
          autoComplete="email"
        />
        <FormText
          control={control}
          name="remitTo"
          label="Remit-to address (optional)"
          hint="Yours, or your factoring company's."
          multiline
        />
      </Card>
      {isSetup && <Button kind="quiet" label={`Not ${user.email}? Sign out`} onPress={session.signOut} />}
    </Screen>
  );
}
