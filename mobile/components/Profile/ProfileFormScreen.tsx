import {
  blankAsNull,
  dollarsText,
  minutesText,
  profileSchema,
  typedFreeMinSchema,
  typedRateSchema,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SwitchRow } from '@/components/Alerts/SwitchRow';
import { ConfirmEmailBanner } from '@/components/Auth/ConfirmEmailBanner';
import type { ScreenProps } from '@/components/routes';
import { TermsFields } from '@/components/shared/TermsFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CODE_INPUT, EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useSession, useUser } from '@/stores/hooks';

const formSchema = profileSchema.pick({ replyEmail: true, leasedOn: true }).extend({
  name: profileSchema.shape.name.min(1, 'Enter your name.'),
  company: blankAsNull(profileSchema.shape.company),
  mcNumber: blankAsNull(profileSchema.shape.mcNumber),
  remitTo: blankAsNull(profileSchema.shape.remitTo),
  phone: blankAsNull(profileSchema.shape.phone),
  address: blankAsNull(profileSchema.shape.address),
  truckNo: blankAsNull(profileSchema.shape.truckNo),
  trailerNo: blankAsNull(profileSchema.shape.trailerNo),
  carrierEmail: blankAsNull(z.string().trim()).pipe(profileSchema.shape.carrierEmail),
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
      phone: user.phone ?? '',
      address: user.address ?? '',
      truckNo: user.truckNo ?? '',
      trailerNo: user.trailerNo ?? '',
      carrierEmail: user.carrierEmail ?? '',
      leasedOn: user.leasedOn,
      replyEmail: user.replyEmail,
      defaultFreeMin: minutesText(user.defaultFreeMin),
      defaultRateCents: isSetup ? '' : dollarsText(user.defaultRateCents),
    },
  });
  const { control } = form;
  const leasedOn = useWatch({ control, name: 'leasedOn' });
  // It follows the account's address, which can be put right while this form is open.
  useEffect(() => {
    if (!form.getFieldState('replyEmail').isDirty) form.resetField('replyEmail', { defaultValue: user.replyEmail });
  }, [form, user.replyEmail]);
  const submit = useSubmit(form, async (_, changes) => {
    await profile.save(changes);
    if (!isSetup) navigation.goBack();
  });

  async function switchLeasedOn(): Promise<void> {
    // An error in the field that goes out of sight would stop the form, with nothing to show why.
    const leaving = leasedOn ? 'carrierEmail' : 'remitTo';
    if (!(await form.trigger(leaving))) form.resetField(leaving);
    form.setValue('leasedOn', !leasedOn, { shouldDirty: true });
  }

  return (
    <Screen
      title={isSetup ? 'Set up your profile' : 'Edit profile'}
      subtitle="This goes on your invoices"
      footer={<Button label={isSetup ? 'Continue' : 'Save profile'} onPress={submit} />}
    >
      {isSetup && <ConfirmEmailBanner />}
      <Card title="You">
        <FormText control={control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <FormText
          control={control}
          name="company"
          label="Company (optional)"
          hint={leasedOn ? "The carrier that you're leased to." : undefined}
          autoComplete="organization"
          autoCapitalize="words"
        />
      </Card>
      <Card title="Your usual terms">
        <TermsFields control={control} freeMin="defaultFreeMin" rate="defaultRateCents" />
        <Text variant="small" color="secondary">
          New stops start with these. {isSetup ? 'Each can have its own.' : 'Stops you already have keep their own.'}
        </Text>
      </Card>
      <Card title="Getting paid">
        <SwitchRow
          icon="people-outline"
          title="I'm leased on"
          subtitle="Makes a record for your carrier to bill from, not an invoice."
          isOn={leasedOn}
          isLocked={false}
          onPress={switchLeasedOn}
        />
        <FormText control={control} name="mcNumber" label="MC or DOT number (optional)" {...CODE_INPUT} />
        <FormText
          control={control}
          name="replyEmail"
          label="Reply-to email"
          hint="Brokers' replies go here."
          {...EMAIL_INPUT}
          autoComplete="email"
        />
        {leasedOn ? (
          <FormText
            key="leased"
            control={control}
            name="carrierEmail"
            label="Your carrier's email (optional)"
            hint="Your records go here."
            {...EMAIL_INPUT}
          />
        ) : (
          <FormText
            key="own"
            control={control}
            name="remitTo"
            label="Remit-to address (optional)"
            hint="The payee's name, then its address: yours, or your factoring company's."
            multiline
          />
        )}
      </Card>
      {!isSetup && (
        <Card title="More for the invoice (optional)">
          <FormText control={control} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
          <FormText control={control} name="address" label="Address" multiline />
          <Columns>
            <FormText control={control} name="truckNo" label="Truck number" {...CODE_INPUT} />
            <FormText control={control} name="trailerNo" label="Trailer number" {...CODE_INPUT} />
          </Columns>
          <Text variant="small" color="secondary">
            New stops start with this truck and trailer. Change them for one stop under its Paperwork.
          </Text>
        </Card>
      )}
      {isSetup && <Button kind="quiet" label={`Not ${user.email}? Sign out`} onPress={session.signOut} />}
    </Screen>
  );
}
