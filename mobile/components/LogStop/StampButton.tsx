import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';

interface Props {
  label: string;
  /** Where two buttons stand side by side, what tells them apart. */
  note?: string;
  /** For screen readers. */
  name?: string;
  onPress(): Promise<unknown>;
}

/** The one large button, made for a gloved thumb. */
export function StampButton({ label, note, name = label, onPress }: Props): ReactElement {
  const styles = useStyles();
  const resting = useStore(useAccount().stamping.store, (state) => state.resting);
  // Not left to `Touchable`, which would draw the button as busy while the driver waits for the stamp.
  const press = (): void => void onPress().catch(showError);
  return (
    <Touchable aria-label={name} onPress={press} disabled={resting} style={[styles.button, !!note && styles.noted]}>
      {!note && <Icon name="location" size={24} color="onGreen" />}
      <Text variant="stat" color="onGreen" center maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
      {!!note && (
        <Text variant="small" color="onGreen" center>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: SIZES.stampButton,
    marginVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: SIZES.controlRadius,
    backgroundColor: colors.green,
  },
  noted: { flexDirection: 'column', gap: 0 },
}));
