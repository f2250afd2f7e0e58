import {
  claimSendSchema,
  finalDetention,
  formatMoney,
  isClaimOutdated,
  noticeName,
  type StopDetail,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation } from '@/components/routes';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useIsReachable } from '@/stores/hooks';

const formSchema = claimSendSchema.pick({ to: true });

export interface SendInvoice {
  state: {
    control: Control<{ to: string }>;
    buttonLabel: string;
    isCorrection: boolean;
    /** False when a follow-up that was refused goes again. */
    sendsInvoice: boolean;
    failure: string | null;
    isReachable: boolean;
  };
  handlers: { send(): unknown };
}

export function useSendInvoice(detail: StopDetail): SendInvoice {
  const navigation = useAppNavigation();
  const gate = usePaywall();
  const { claims } = useAccount();
  const isReachable = useIsReachable();
  const { stop, broker, claim } = detail;
  const amountCents = finalDetention(detail)?.payCents ?? 0;
  const isCorrection = isClaimOutdated(detail);
  const failure = claim?.delivery === 'failed' ? claim.failure : null;
  const notice = claim && failure && !isCorrection ? claim.noticesSent + 1 : 1;
  // An address that worked stands, unless the stop now has another broker.
  const lastTo = claim && !claim.selfSent && claim.brokerName === broker?.name ? claim.to : null;

  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { to: lastTo ?? broker?.email ?? '' } });
  const submit = useSubmit(form, async ({ to }) => {
    navigation.popTo('ClaimDetail', { claimId: await claims.send(stop.id, to) });
  });
  return {
    state: {
      control: form.control,
      buttonLabel: notice > 1 ? `Send ${noticeName(notice)}` : `Send ${formatMoney(amountCents)} invoice`,
      isCorrection,
      sendsInvoice: notice === 1,
      failure,
      isReachable,
    },
    handlers: { send: () => gate('sendInvoice', submit, { amountCents }) },
  };
}
