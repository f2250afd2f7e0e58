import {
  formatMoney,
  invoiceMarks,
  invoiceReference,
  invoiceWording,
  type Invoice,
  type InvoiceStamp,
} from '@detention/core';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { SiteDiagram } from '@/components/StopSummary/SiteDiagram';
import { Card, Divider } from '@/components/ui/Card';
import { Line, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

/** All that the page says, laid out for a phone. */
export function ReadableInvoice({ invoice }: { invoice: Invoice }): ReactElement {
  const { stamps, math, pin, proofs } = invoice;
  const wording = invoiceWording(invoice);
  const amount = formatMoney(invoice.amountCents);
  const marks = invoiceMarks(invoice);
  return (
    <View testID="Invoice preview" style={styles.cards}>
      <Card title={wording.title} style={styles.lines}>
        <Block name={invoiceReference(invoice)} lines={[wording.dateLine]} />
        <Divider />
        {math.map((line) => (
          <Line key={line.label} {...line} />
        ))}
        <Divider />
        <Line label={wording.totalLabel} value={amount} color="green" />
        <Block lines={[wording.clockNote]} />
      </Card>
      <Card>
        {[...wording.parties, ...wording.blocks].map((block) => (
          <Block key={block.title} {...block} />
        ))}
        <Text>{wording.closing}</Text>
      </Card>
      <Card title="Load" style={styles.lines}>
        {wording.load.map((line) => (
          <Line key={line.label} {...line} />
        ))}
        <Block lines={wording.loadNotes} />
      </Card>
      <Card title="Time stamps">
        {stamps.map((stamp, index) => (
          <Block key={stamp.label} name={`${index + 1}. ${stamp.label}`} lines={stampLines(stamp)} />
        ))}
        {(pin || marks.length > 0) && <SiteDiagram pin={pin} marks={marks} />}
        <Block lines={[wording.pinNote]} />
      </Card>
      {proofs.length > 0 && (
        <Card title="Proof">
          {proofs.map(({ attachmentId, label, url }) => (
            <Row key={attachmentId} icon="link-outline" title={label} onPress={() => Linking.openURL(url)} />
          ))}
        </Card>
      )}
    </View>
  );
}

function stampLines({ time, flags, timeNotes, positionNotes }: InvoiceStamp): string[] {
  const flagged = flags.length > 0 ? ` (${flags.join(', ')})` : '';
  return [`${time ?? 'not recorded'}${flagged}`, ...timeNotes, ...positionNotes];
}

function Block({ title, name, lines }: { title?: string; name?: string; lines: string[] }): ReactElement {
  return (
    <View>
      {!!title && (
        <Text variant="label" color="secondary">
          {title}
        </Text>
      )}
      {!!name && <Text variant="strong">{name}</Text>}
      {lines.length > 0 && <Text color="secondary">{lines.join('\n')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: 10 }, lines: { gap: 7 } });
