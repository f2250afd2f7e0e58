import { STAMP_LABELS } from '@detention/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';

interface Props {
  stopId: string;
  onUndone?(): void;
  /** What has its place the rest of the time. */
  children?: ReactNode;
}

/** Sits in the header for a few seconds after a stamp: far from a second tap, and moving nothing as it goes. */
export function UndoButton({ stopId, onUndone, children }: Props): ReactElement {
  const styles = useStyles();
  const { stamping } = useAccount();
  const stamp = useStore(stamping.store, (state) => state.undoable);
  return (
    <View style={styles.place}>
      {stamp?.stopId === stopId ? (
        <Touchable
          aria-label={`Undo ${STAMP_LABELS[stamp.kind]}`}
          onPress={() => stamping.undo().then(onUndone)}
          style={styles.button}
        >
          <Icon name="arrow-undo" size={20} color="amber" />
          <Text variant="tab" color="amber" maxFontSizeMultiplier={1.2}>
            Undo
          </Text>
        </Touchable>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { width: SIZES.target },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 14, backgroundColor: colors.amberTint },
}));
