import {
  blankAsNull,
  brokerSchema,
  minutesText,
  invoiceContacts,
  invoiceRecipients,
  isSameBroker,
  moreTermsSchema,
  recipientsSchema,
  typedFreeMinSchema,
  typedRateSchema,
  type Broker,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { returnToPlan, useAppNavigation, type ScreenProps } from '@/components/routes';
import { AddressesField } from '@/components/shared/AddressesField';
import { askAboutDuplicate } from '@/components/shared/ask-about-duplicate';
import { HideButton } from '@/components/shared/HideButton';
import { joinWords } from '@/components/shared/stop-words';
import { TermsFields } from '@/components/shared/TermsFields';
import { MoreTerms } from '@/components/Terms/MoreTerms';
import {
  amountText,
  blankOr,
  moreTermsFields,
  moreTermsText,
  requireWholeTerms,
} from '@/components/Terms/terms-fields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { CODE_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useRecord } from '@/stores/hooks';

const formSchema = brokerSchema.pick({ name: true }).extend({
  email: recipientsSchema,
  noticeEmail: blankAsNull(z.string().trim()).pipe(recipientsSchema.nullable()),
  mcNumber: blankAsNull(brokerSchema.shape.mcNumber),
  freeMin: blankOr(typedFreeMinSchema),
  rateCents: blankOr(typedRateSchema),
  ...moreTermsFields.shape,
});

export function BrokerFormScreen({ route }: ScreenProps<'BrokerForm'>): ReactElement {
  const broker = useRecord('broker', route.params?.brokerId);
  if (broker !== undefined) return <BrokerForm broker={broker} pick={route.params?.pick} />;
  return (
    <Screen title="Edit broker">
      <Skeleton cards={1} />
    </Screen>
  );
}

function BrokerForm({ broker, pick }: { broker: Broker | null; pick?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { lists, planning } = useAccount();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: {
      name: broker?.name ?? '',
      email: broker ? invoiceRecipients(broker) : '',
      noticeEmail: broker?.noticeEmail ?? '',
      mcNumber: broker?.mcNumber ?? '',
      freeMin: minutesText(broker?.freeMin ?? null),
      rateCents: amountText(broker?.rateCents ?? null),
      ...moreTermsText(broker ?? moreTermsSchema.parse({})),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const finish = (brokerId: string): void => (pick ? returnToPlan(navigation, { brokerId }) : navigation.goBack());
  const submit = useSubmit(form, async (details, changes) => {
    requireWholeTerms(details);
    const added = { ...details, ...invoiceContacts(details.email) };
    const listed = !broker && (await lists.brokers()).find((known) => isSameBroker(known, added));
    if (listed) {
      const choice = await askAboutDuplicate(listed, joinWords(listed.email, listed.mcNumber));
      if (choice === 'use') finish(listed.hidden ? await planning.saveBroker({ hidden: false }, listed) : listed.id);
      if (choice !== 'add') return;
    }
    const { email, ...others } = broker ? changes : details;
    finish(await planning.saveBroker({ ...others, ...(email && invoiceContacts(email)) }, broker));
  });
  return (
    <Screen title={broker ? 'Edit broker' : 'Add broker'} footer={<Button label="Save broker" onPress={submit} />}>
      <Card>
        <FormText control={form.control} name="name" label="Broker name" autoCapitalize="words" />
        <AddressesField
          control={form.control}
          name="email"
          label="Broker email"
          hint="Invoices go here. Up to three, with commas."
        />
        <AddressesField
          control={form.control}
          name="noticeEmail"
          label="Email for advance notices (optional)"
          hint="Such as your dispatch contact, if that is somebody else."
        />
        <FormText control={form.control} name="mcNumber" label="MC number (optional)" {...CODE_INPUT} />
      </Card>
      {/* Plan Stop asks for the terms itself, and remembers them. */}
      {!pick && (
        <Card title="Their terms (optional)">
          <TermsFields control={form.control} freeMin="freeMin" rate="rateCents" />
          <MoreTerms control={form.control} />
          <Text variant="small" color="secondary">
            Picking this broker fills these in. Stops you already have keep their own.
          </Text>
        </Card>
      )}
      {broker && (
        <HideButton noun="broker" record={broker} setHidden={(hidden) => planning.saveBroker({ hidden }, broker)} />
      )}
    </Screen>
  );
}
