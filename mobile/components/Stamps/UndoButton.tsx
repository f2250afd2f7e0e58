import { STAMP_LABELS } from '@detention/core';
import type { ReactElement, ReactNode } from 'react';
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

/** Sits in the header for a few seconds after a stamp, far from where a second tap would land. */
export function UndoButton({ stopId, onUndone, children }: Props): ReactElement {
  const styles = useStyles();
  const { stamping } = useAccount();
  const stamp = useStore(stamping.store, (state) => state.undoable);
  if (stamp?.stopId !== stopId) return <>{children}</>;
  return (
    <Touchable
      aria-label={`Undo ${STAMP_LABELS[stamp.kind]}`}
      onPress={() => stamping.undo().then(onUndone)}
      style={styles.pill}
    >
      <Icon name="arrow-undo" size={18} color="headerFrom" />
      <Text variant="strong" color="headerFrom" maxFontSizeMultiplier={1.2}>
        Undo
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: SIZES.target / 2,
    backgroundColor: colors.onHeader,
  },
}));
