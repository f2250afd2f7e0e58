import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

/** The avatar in each tab's header. */
export function ProfileButton(): ReactElement {
  const navigation = useAppNavigation();
  const { name, email } = useUser();
  return (
    <Touchable aria-label="Profile" onPress={() => navigation.navigate('Profile')} style={useStyles().avatar}>
      <Text variant="strong" color="headerFrom" maxFontSizeMultiplier={1.2}>
        {initialsOf(name || email)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: SIZES.target,
    borderRadius: SIZES.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeader,
  },
}));
