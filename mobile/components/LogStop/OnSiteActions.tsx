import { formatTime, standingStamps, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AdvanceNoticeButton } from '@/components/AdvanceNotice/AdvanceNoticeButton';
import { BolButton } from '@/components/Photos/BolButton';
import { useAddPhotos } from '@/components/Photos/useAddPhotos';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';

export function OnSiteActions({ detail, timeZone }: { detail: StopDetail; timeZone: string }): ReactElement {
  const navigation = useAppNavigation();
  const { stamping } = useAccount();
  const resting = useStore(stamping.store, (state) => state.resting);
  const stopId = detail.stop.id;
  const addPhotos = useAddPhotos(stopId);
  const { checkin, completed } = standingStamps(detail.stamps);
  const hasSignedBol = detail.attachments.some(
    ({ kind, createdAt }) => kind === 'bol' && createdAt >= (completed?.at ?? ''),
  );
  return (
    <>
      {completed && !hasSignedBol && (
        <Banner
          icon="create-outline"
          title="Get the times signed"
          message="In and out, on the BOL."
          action={{ label: 'Photo', onPress: addPhotos }}
        />
      )}
      <Columns>
        <Button
          kind="secondary"
          icon={checkin ? 'checkmark-circle' : 'log-in-outline'}
          label={checkin ? `In ${formatTime(checkin.at, timeZone, { zone: false })}` : 'Check-in'}
          disabled={resting}
          onPress={() =>
            checkin ? navigation.navigate('Stamp', { stopId, kind: 'checkin' }) : stamping.tap(stopId, 'checkin')
          }
        />
        <BolButton detail={detail} />
      </Columns>
      <AdvanceNoticeButton detail={detail} />
    </>
  );
}
