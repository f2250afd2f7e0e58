import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles, SIZES } from '@/styles/theme';
import { Card } from './Card';
import { useMotion, type Motion } from './useMotion';

/** Most reads are over sooner, and cards drawn for them would only flash and hold up the answer. */
const SHOWN_AFTER_MS = 200;

const PULSE: Motion = (value, config) => {
  const fadeTo = (toValue: number): Animated.CompositeAnimation =>
    Animated.timing(value, { ...config, toValue, duration: 900 });
  return Animated.loop(Animated.sequence([fadeTo(config.toValue), fadeTo(1)]));
};

export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const styles = useStyles();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SHOWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="progressbar" aria-label="Loading" style={styles.stack}>
      {isSlow && <PulsingCards count={cards} />}
    </View>
  );
}

function PulsingCards({ count }: { count: number }): ReactElement[] {
  const styles = useStyles();
  const [opacity, moveTo] = useMotion(1, PULSE);
  useEffect(() => void moveTo(0.4), [moveTo]);
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Animated.View style={[styles.bar, { opacity }]} />
      <Animated.View style={[styles.bar, styles.short, { opacity }]} />
    </Card>
  ));
}

const useStyles = makeStyles((colors) => ({
  stack: { minHeight: SIZES.target, gap: SIZES.gap },
  bar: { height: 18, borderRadius: 6, backgroundColor: colors.border },
  short: { width: '55%' },
}));
