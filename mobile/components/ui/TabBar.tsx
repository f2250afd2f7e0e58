import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { makeStyles, SIZES, useIsDark } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useMotion, type Motion } from './useMotion';

const SPRING: Motion = (value, config) => Animated.spring(value, { ...config, speed: 40, bounciness: 0 });

export interface TabLook {
  label: string;
  icon: IconName;
}

export function TabBar({
  state,
  navigation,
  insets,
  looks,
}: BottomTabBarProps & { looks: Record<string, TabLook> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, { bottom: Math.max(insets.bottom, 12) }]}>
      <BlurView intensity={30} tint={useIsDark() ? 'dark' : 'light'} style={styles.blur}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const look = looks[name];
            return (
              look && <Tab key={key} {...look} name={name} selected={index === state.index} navigation={navigation} />
            );
          })}
        </View>
      </BlurView>
    </View>
  );
}

type TabProps = TabLook & Pick<BottomTabBarProps, 'navigation'> & { name: string; selected: boolean };

function Tab({ label, icon, name, selected, navigation }: TabProps): ReactElement {
  const styles = useStyles();
  const [scale, moveTo] = useMotion(1, SPRING);
  const color = selected ? 'green' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      onPressIn={() => moveTo(0.85)}
      onPressOut={() => moveTo(1)}
      style={styles.tab}
    >
      <Animated.View style={[styles.face, selected && styles.selected, { transform: [{ scale }] }]}>
        <Icon name={icon} size={22} color={color} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: { position: 'absolute', left: '5%', width: '90%', borderRadius: 25, boxShadow: `0 6px 20px ${colors.shadow}` },
  blur: { borderRadius: 25, overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  tabs: { flexDirection: 'row', height: SIZES.tabBar - 2, paddingHorizontal: 4, backgroundColor: colors.frost },
  tab: { flex: 1, paddingVertical: 5 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: 20 },
  selected: { backgroundColor: colors.greenTint },
}));
