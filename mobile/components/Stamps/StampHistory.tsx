import {
  describePosition,
  formatDateTime,
  formatTimeNear,
  isUndecided,
  sitePin,
  standingStamps,
  timeCaveats,
  type StampKind,
  type StopDetail,
} from '@detention/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/stores/hooks';

interface Props {
  detail: StopDetail;
  kind: StampKind;
  timeZone: string;
}

/** Every time that a stamp has had, and the stamps of its kind that don't count. */
export function StampHistory({ detail, kind, timeZone }: Props): ReactElement {
  const { corrections, deviceId } = useAccount();
  const stamp = standingStamps(detail.stamps)[kind];
  const setAside = detail.stamps.filter((each) => each.kind === kind && each !== stamp);
  const lines = stamp
    ? [
        ...timeCaveats(stamp, timeZone),
        ...stamp.edits.map(
          ({ at, editedAt }) =>
            `Changed to ${formatTimeNear(at, stamp.at, timeZone)} on ${formatDateTime(editedAt, timeZone)}`,
        ),
      ]
    : [];
  return (
    <>
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <Text key={index} variant="small" color="secondary">
              {line}
            </Text>
          ))}
        </View>
      )}
      {setAside.map((other) => (
        <Fragment key={other.id}>
          <Banner
            tone="neutral"
            icon={other.removedAt ? 'trash-outline' : 'phone-portrait-outline'}
            title={`${other.removedAt ? 'Removed' : other.deviceId === deviceId ? 'This phone' : 'Another phone'}: ${formatTimeNear(other.at, stamp?.at ?? other.at, timeZone)}`}
            message={`Not counted. ${describePosition(other, sitePin(detail))}`}
            action={{ label: 'Use it', onPress: () => corrections.choose(detail.stop.id, other.id) }}
          />
          {isUndecided(other) && (
            <Button kind="quiet" label="Leave it out" onPress={() => corrections.leaveOut(detail.stop.id, other.id)} />
          )}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ lines: { paddingLeft: 42, marginTop: -2, marginBottom: 4 } });
