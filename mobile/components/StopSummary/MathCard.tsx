import { detentionLines, formatMoney, type Detention, type DetentionTerms } from '@detention/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { Line } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

/** After the times, and after the wait and its free time. */
const GROUP_STARTS = [2, 4];

interface Props {
  terms: DetentionTerms;
  detention: Detention;
  timeZone: string;
}

export function MathCard({ terms, detention, timeZone }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="small" color="secondary">
          Detention owed
        </Text>
        <Text variant="amount" color="green" testID="Detention owed">
          {formatMoney(detention.payCents)}
        </Text>
      </View>
      {detentionLines(terms, detention, timeZone).map((line, index) => (
        <Fragment key={line.label}>
          {GROUP_STARTS.includes(index) && <Divider />}
          <Line {...line} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 7 } });
