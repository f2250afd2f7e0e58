import { invoiceBlockers, stopSchema, type Problem, type StopDetail } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '@/components/routes';
import { stopSubtitle } from '@/components/shared/stop-words';
import { WithStop } from '@/components/shared/WithStop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { CODE_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount } from '@/stores/hooks';

const MENDED_ON_PLAN = ['facility_required', 'broker_required', 'terms_unconfirmed'];

interface Props {
  stopId: string;
  title: string;
  children(detail: StopDetail): ReactElement;
}

/** Shows its children only for a stop that can be invoiced, and otherwise what is missing. */
export function WithInvoice({ stopId, title, children }: Props): ReactElement {
  return (
    <WithStop stopId={stopId} title={title}>
      {(detail) => {
        const blockers = invoiceBlockers(detail);
        return blockers.length > 0 ? <Blockers title={title} detail={detail} blockers={blockers} /> : children(detail);
      }}
    </WithStop>
  );
}

function Blockers({
  title,
  detail,
  blockers,
}: {
  title: string;
  detail: StopDetail;
  blockers: Problem[];
}): ReactElement {
  const navigation = useAppNavigation();
  const stopId = detail.stop.id;
  const noLoadNo = blockers.find(({ field }) => field === 'loadNo');
  const others = blockers.filter((blocker) => blocker !== noLoadNo);
  const mend = (code: string): void =>
    MENDED_ON_PLAN.includes(code)
      ? navigation.push('PlanStop', { stopId })
      : navigation.popTo('StopSummary', { stopId });
  return (
    <Screen title={title} subtitle={stopSubtitle(detail)}>
      {others.length > 0 && (
        <Card title="Not ready to invoice">
          {others.map(({ code, message }) => (
            <Row key={code} icon="alert-circle-outline" tone="amber" title={message} onPress={() => mend(code)} />
          ))}
        </Card>
      )}
      {noLoadNo && <LoadNumberForm stopId={stopId} message={noLoadNo.message} />}
    </Screen>
  );
}

function LoadNumberForm({ stopId, message }: { stopId: string; message: string }): ReactElement {
  const { planning } = useAccount();
  const schema = stopSchema.pick({ loadNo: true }).refine(({ loadNo }) => loadNo, { path: ['loadNo'], error: message });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { loadNo: '' }, mode: 'onChange' });
  const submit = useSubmit(form, (load) => planning.update(stopId, load));
  useEffect(() => void form.trigger(), [form]);
  return (
    <Card>
      <FormText control={form.control} name="loadNo" label="Load number" {...CODE_INPUT} onSubmitEditing={submit} />
      <Button label="Save load number" onPress={submit} />
    </Card>
  );
}
