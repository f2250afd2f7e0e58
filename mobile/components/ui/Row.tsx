import type { ReactElement, ReactNode } from 'react';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/styles/theme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Shown at the end. A row that can be tapped has a chevron there by default. */
  children?: ReactNode;
  onPress?: PressHandler;
}

export function Row({ title, subtitle, icon, tone, children, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconBadge name={icon} tone={tone} />}
      <View style={styles.grow}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children ?? (onPress && <Icon name="chevron-forward" color="secondary" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A label on the left and its value on the right. */
export function Line({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <View style={styles.line}>
      <Text style={styles.label}>{label}</Text>
      <Text variant="figure" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** Equal columns, for buttons, fields or stat tiles. */
export function Columns({ children, gap = 8 }: { children: ReactNode; gap?: number }): ReactElement {
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.grow}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Items in a line that wraps, such as tags. */
export function Wrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1, minWidth: 0 },
  label: { flexShrink: 1, fontSize: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 4 },
  value: { flexGrow: 1, flexShrink: 1, fontSize: 15, textAlign: 'right' },
  columns: { flexDirection: 'row' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
