import {
  claimRecipients,
  finalDetention,
  formatMoney,
  hasInvoiceChanged,
  hasOtherAddressee,
  invoiceContacts,
  invoiceHolders,
  joinAddresses,
  latestNotice,
  missedRecipients,
  noticeName,
  offeredRecipients,
  recipientsSchema,
  splitAddresses,
  standingInvoice,
  usualRecipients,
  wasTurnedAway,
  type StopDetail,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { describeRefusals } from '@/components/Claims/mail-words';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation } from '@/components/routes';
import { useAddressMending, type AddressMending } from '@/components/shared/useAddressMending';
import { ask } from '@/components/ui/Dialog';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useIsReachable, useUser } from '@/stores/hooks';

const formSchema = z.object({ to: recipientsSchema });

export interface SendInvoice {
  state: {
    control: Control<{ to: string }>;
    buttonLabel: string;
    isCorrection: boolean;
    isRecord: boolean;
    /** False when a follow-up that was refused goes again. */
    sendsInvoice: boolean;
    failure: string | null;
    isReachable: boolean;
    /** The broker's saved addresses, where the field began with others. */
    usual: string | null;
    mending: AddressMending['offer'];
  };
  handlers: { send(): unknown; fillUsual(): void };
}

export function useSendInvoice(detail: StopDetail): SendInvoice {
  const navigation = useAppNavigation();
  const gate = usePaywall();
  const { claims, planning } = useAccount();
  const user = useUser();
  const isReachable = useIsReachable();
  const { stop, broker, claim } = detail;
  const amountCents = finalDetention(detail)?.payCents ?? 0;
  const hasChanged = hasInvoiceChanged(detail, user);
  const isForOthers = !!claim && hasOtherAddressee(standingInvoice(claim), detail, user);
  const known = offeredRecipients(detail, user);
  // With nothing else new to send, the addresses that were refused come back to be mended.
  const isRepeat = claim && !hasChanged && !claim.failure && known === joinAddresses(claimRecipients(claim));
  const missed = isRepeat ? missedRecipients(claim) : [];
  const offered = joinAddresses([known, ...missed.map(({ address }) => address)]);
  const usual = usualRecipients({ detail, user });

  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { to: offered } });
  const typed = recipientsSchema.safeParse(useWatch({ control: form.control, name: 'to' })).data;
  const isUsualWrong = !!claim && splitAddresses(usual).some((address) => wasTurnedAway(claim, address));
  const { offer, mended } = useAddressMending(broker && !user.leasedOn ? claim : null, usual, typed);
  const isRetry =
    claim?.status === 'open' &&
    claim.delivery === 'failed' &&
    !hasChanged &&
    !claim.undelivered &&
    typed === joinAddresses(claimRecipients(claim));
  const notice = isRetry ? latestNotice(claim) : 1;

  /** Null if the driver backs out. */
  async function mustTellEarlier(to: string): Promise<boolean | null> {
    if (!claim || !isForOthers) return false;
    const holders = invoiceHolders(claim).filter((address) => !splitAddresses(to).includes(address));
    if (holders.length === 0) return false;
    const { isRecord, brokerName } = standingInvoice(claim);
    return ask({
      title: `Tell ${isRecord ? 'your carrier' : brokerName} too?`,
      message: `Your earlier ${isRecord ? 'record' : 'invoice'} went to ${joinAddresses(holders)}. We can say that it is withdrawn.`,
      choices: [
        { value: true, label: 'Send, and tell them' },
        { value: false, label: 'Only send', kind: 'secondary' },
      ],
    });
  }

  const submit = useSubmit(form, async ({ to }) => {
    const withdrawEarlier = await mustTellEarlier(to);
    if (withdrawEarlier === null) return;
    // First, since the invoice prints the broker's address.
    if (mended) await planning.saveBroker(invoiceContacts(mended), broker);
    const claimId = await claims.send(stop.id, to, withdrawEarlier ? { withdrawEarlier } : {});
    navigation.popTo('ClaimDetail', { claimId });
  });
  return {
    state: {
      control: form.control,
      buttonLabel:
        notice > 1
          ? `Send ${noticeName(notice)}`
          : `Send ${formatMoney(amountCents)} ${user.leasedOn ? 'record' : 'invoice'}`,
      isCorrection: hasChanged && !!claim?.sentAt && claim.status !== 'withdrawn' && !isForOthers,
      isRecord: user.leasedOn,
      sendsInvoice: notice === 1,
      failure: claim?.failure ?? (describeRefusals(missed) || null),
      isReachable,
      usual: usual && usual !== offered && !isUsualWrong ? usual : null,
      mending: offer,
    },
    handlers: {
      send: () => gate('sendInvoice', submit, { amountCents }),
      fillUsual: () => form.setValue('to', usual, { shouldValidate: true }),
    },
  };
}
