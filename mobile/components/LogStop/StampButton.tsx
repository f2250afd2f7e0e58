import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type PressHandler } from '@/components/ui/Touchable';
import { useAccount } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';

/** The one large button, made for a gloved thumb. */
export function StampButton({ label, onPress }: { label: string; onPress: PressHandler }): ReactElement {
  const resting = useStore(useAccount().stamping.store, (state) => state.resting);
  return (
    <Touchable onPress={onPress} disabled={resting} style={useStyles().button}>
      <Icon name="location" size={24} color="onGreen" />
      <Text variant="stat" color="onGreen" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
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
}));
