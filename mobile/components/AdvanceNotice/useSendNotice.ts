import {
  advanceNoticeRecipients,
  invoiceContacts,
  noticeRecipients,
  noticesToBroker,
  recipientsSchema,
  type StopDetail,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useAddressMending, type AddressMending } from '@/components/shared/useAddressMending';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount } from '@/stores/hooks';
import { useNoticeStatus, type NoticeStatus } from './useNoticeStatus';

const formSchema = z.object({ to: recipientsSchema });

export interface SendNotice {
  state: {
    control: Control<{ to: string }>;
    status: NoticeStatus | null;
    /** A notice is on its way to the very addresses in the field. */
    isDone: boolean;
    mending: AddressMending['offer'];
  };
  handlers: { send(): Promise<void> };
}

export function useSendNotice(detail: StopDetail): SendNotice {
  const { claims, planning } = useAccount();
  const status = useNoticeStatus(detail);
  const { stop, broker } = detail;
  const usual = broker ? noticeRecipients(broker) : '';
  const hasFailed = status?.tone === 'red';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { to: (hasFailed && usual) || (status?.to ?? usual) },
  });
  const typed = recipientsSchema.safeParse(useWatch({ control: form.control, name: 'to' })).data;
  const mails = noticesToBroker(detail).map((notice) => ({ ...notice, to: advanceNoticeRecipients(notice) }));
  const { offer, mended } = useAddressMending(broker && { mails }, usual, typed);

  const send = useSubmit(form, async ({ to }) => {
    await claims.sendAdvanceNotice(stop.id, to);
    if (mended)
      await planning.saveBroker(broker?.noticeEmail ? { noticeEmail: mended } : invoiceContacts(mended), broker);
    form.reset({ to });
  });
  const isDone = !!status && !hasFailed && typed === status.to;
  return { state: { control: form.control, status, isDone, mending: offer }, handlers: { send } };
}
