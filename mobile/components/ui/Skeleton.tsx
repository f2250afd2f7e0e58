import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { makeStyles, SIZES } from '@/styles/theme';
import { Card } from './Card';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 900 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.bar, pulse]} />
          <Animated.View style={[styles.bar, styles.short, pulse]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: { gap: SIZES.gap },
  bar: { height: 18, borderRadius: 6, backgroundColor: colors.border },
  short: { width: '55%' },
}));
