import { layOutSite, SITE_FRAME, type Point, type Position, type SiteMark } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { makeStyles, SIZES } from '@/styles/theme';

const PIN_SIZE = 24;
const SPOT_SIZE = 6;
const BADGE_SIZE = 18;

/** The invoice's diagram in the app's colours. It needs no tiles, so it works at a dock with no signal. */
export function SiteDiagram({ pin, marks }: { pin: Position | null; marks: SiteMark[] }): ReactElement {
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const layout = layOutSite(pin, marks);
  const centeredOn = ({ x, y }: Point, width: number, height = width): ViewStyle => ({
    position: 'absolute',
    left: x * zoom - width / 2,
    top: y * zoom - height / 2,
    width,
    height,
  });
  const leader = (from: Point, to: Point): ViewStyle => ({
    ...centeredOn(
      { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
      Math.hypot(to.x - from.x, to.y - from.y) * zoom,
      1,
    ),
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  });
  return (
    <View
      role="img"
      aria-label="Where each stamp was made, to scale"
      onLayout={({ nativeEvent }) => setZoom(nativeEvent.layout.width / SITE_FRAME.width)}
      style={styles.frame}
    >
      {layout?.marks.map(({ label, spot, badge }) => (
        <View key={label} style={[styles.leader, leader(spot, badge)]} />
      ))}
      {layout?.pin && (
        <View style={[centeredOn(layout.pin, PIN_SIZE), styles.pin]}>
          <Icon name="location" size={PIN_SIZE} />
        </View>
      )}
      {layout?.marks.flatMap(({ label, spot, badge }) => [
        <View key={`${label} spot`} style={[styles.dot, centeredOn(spot, SPOT_SIZE)]} />,
        <View key={label} style={[styles.dot, centeredOn(badge, BADGE_SIZE)]}>
          <Text variant="tab" color="card" allowFontScaling={false}>
            {label}
          </Text>
        </View>,
      ])}
      <View style={styles.legend}>
        <View style={[styles.scaleBar, { width: (layout?.scaleBar.length ?? 0) * zoom }]} />
        <Text variant="tab" color="secondary" allowFontScaling={false}>
          {layout?.scaleBar.label} · North is up
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    aspectRatio: SITE_FRAME.width / SITE_FRAME.height,
    borderRadius: SIZES.listRadius,
    backgroundColor: colors.greenTint,
  },
  leader: { backgroundColor: colors.secondary },
  pin: { marginTop: -PIN_SIZE / 2 },
  dot: { borderRadius: BADGE_SIZE, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  legend: { position: 'absolute', left: 12, bottom: 8, flexDirection: 'row', alignItems: 'center', gap: 6 },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
}));
