import {
  describePosition,
  formatCoordinates,
  formatDateTime,
  formatSpan,
  longStayWith,
  neighboursOf,
  orderProblem,
  positionOf,
  readTypedTime,
  sitePin,
  STAMP_LABELS,
  standingStamps,
  stopTimeZone,
  timeToTypeFrom,
  toTypedTime,
  type StampKind,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { joinWords, stopSubtitle } from '@/components/shared/stop-words';
import { WithStop } from '@/components/shared/WithStop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/components/ui/useSubmit';
import { ZonedTimeField } from '@/components/ui/ZonedTimeField';
import { Refusal } from '@/stores/errors';
import { useAccount } from '@/stores/hooks';
import { RemoveStampButton } from './RemoveStampButton';
import { StampHistory } from './StampHistory';

export function StampScreen({ route: { params } }: ScreenProps<'Stamp'>): ReactElement {
  return (
    <WithStop stopId={params.stopId} title="Stamp">
      {(detail) => <StampForm detail={detail} kind={params.kind} />}
    </WithStop>
  );
}

function confirmLongStay(stayMs: number, typed: string): Promise<boolean> {
  return confirm({
    title: `On site for ${formatSpan(stayMs)}?`,
    message: `You entered ${typed}. Check the day, and AM and PM.`,
    label: 'Yes, save it',
    kind: 'secondary',
    dismiss: 'Change the time',
    dismissFirst: true,
  });
}

function StampForm({ detail, kind }: { detail: StopDetail; kind: StampKind }): ReactElement {
  const navigation = useAppNavigation();
  const { corrections, device } = useAccount();
  const timeZone = stopTimeZone(detail);
  const stamp = standingStamps(detail.stamps)[kind];
  const position = stamp && positionOf(stamp);
  const { before, after } = neighboursOf(kind, detail.stamps);
  const shownTime = toTypedTime(timeToTypeFrom(kind, detail.stamps, timeZone, device.clock()), timeZone);
  const form = useForm({ defaultValues: { at: shownTime } });

  const submit = useSubmit(form, async ({ at }, changes) => {
    // Another phone may have edited it while this form was open.
    if (stamp && !changes.at) return navigation.goBack();
    const time = readTypedTime(at, timeZone);
    if ('error' in time) throw new Refusal({ code: 'bad_time', field: 'at', message: time.error });
    // A time that will be refused needs no question first.
    const mayStand = Date.parse(time.at) <= device.clock() && !orderProblem(kind, time.at, detail.stamps);
    const longMs = mayStand && longStayWith(kind, time.at, detail.stamps);
    if (longMs && !(await confirmLongStay(longMs, formatDateTime(time.at, timeZone)))) return;
    await corrections.setTime(detail.stop.id, kind, time.at);
    if (kind === 'departed' && !stamp) navigation.popTo('StopSummary', { stopId: detail.stop.id });
    else navigation.goBack();
  });

  return (
    <Screen
      title={`${stamp ? 'Edit' : 'Type in'} ${STAMP_LABELS[kind]}`}
      subtitle={stopSubtitle(detail)}
      footer={<Button label="Save time" onPress={submit} />}
    >
      <Card>
        <Controller
          control={form.control}
          name="at"
          render={({ field, fieldState }) => (
            <ZonedTimeField
              label={`${STAMP_LABELS[kind]} time`}
              value={field.value}
              onChange={field.onChange}
              timeZone={timeZone}
              error={fieldState.error?.message}
            />
          )}
        />
        <Text color="secondary">
          {stamp
            ? 'The invoice will mark this stamp "edited" and keep its first time.'
            : 'The invoice will mark this stamp "entered later", with no position.'}
        </Text>
      </Card>
      {stamp && (
        <Card title="As it stands">
          <Row
            icon="location-outline"
            title={formatDateTime(stamp.at, timeZone, { seconds: true })}
            subtitle={joinWords(position && formatCoordinates(position), describePosition(stamp, sitePin(detail)))}
          />
          <StampHistory detail={detail} kind={kind} timeZone={timeZone} />
        </Card>
      )}
      {!stamp && detail.stamps.some((each) => each.kind === kind) && (
        <StampHistory detail={detail} kind={kind} timeZone={timeZone} />
      )}
      {stamp && <RemoveStampButton detail={detail} stamp={stamp} />}
      {(before ?? after) && (
        <Card title="It has to be">
          {before && (
            <Row
              icon="arrow-up-outline"
              tone="neutral"
              title={`After ${STAMP_LABELS[before.kind]}`}
              subtitle={formatDateTime(before.at, timeZone)}
            />
          )}
          {after && (
            <Row
              icon="arrow-down-outline"
              tone="neutral"
              title={`Before ${STAMP_LABELS[after.kind]}`}
              subtitle={formatDateTime(after.at, timeZone)}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
