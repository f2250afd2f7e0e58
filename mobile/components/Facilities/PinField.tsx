import { formatCoordinates, parseCoordinates, type Position } from '@detention/core';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { hasNativeMap, SiteMap } from '@/device/views';
import { useAccount } from '@/stores/hooks';
import { SIZES, useColors } from '@/styles/theme';

interface Props {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  onChange(text: string): void;
}

/** The location button and the map both fill in the text, so there is one value to see, check and clear. */
export function PinField({ ref, value, error, onChange }: Props): ReactElement {
  const { directory } = useAccount();
  const colors = useColors();
  const typed = parseCoordinates(value);
  const setPin = (position: Position): void => onChange(formatCoordinates(position));
  return (
    <>
      <TextField
        ref={ref}
        label="Coordinates or map link (optional)"
        placeholder="Paste from a map"
        hint={
          'lat' in typed ? `Pin at ${formatCoordinates(typed)}` : 'Leave it empty, and the pin is set when you arrive.'
        }
        value={value}
        error={error}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        kind="secondary"
        icon="locate-outline"
        label="Use my location"
        onPress={async () => setPin(await directory.locate({ exact: true }))}
      />
      {hasNativeMap && (
        <SiteMap
          pin={'lat' in typed ? typed : null}
          markers={[]}
          pinColor={colors.headerFrom}
          markerColor={colors.billableBar}
          onPick={setPin}
          style={styles.map}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: SIZES.listRadius, overflow: 'hidden' } });
