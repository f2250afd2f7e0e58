import { invoiceHtml, type Attachment, type Invoice } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { HtmlView } from '@/device/views';
import { useAccount } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';
import { ReadableInvoice } from './ReadableInvoice';

const VIEWS = [
  { value: false, label: 'Easy to read' },
  { value: true, label: 'Printed page' },
];

interface Props {
  invoice: Invoice;
  attachments: readonly Attachment[];
  /** A snapshot for the page, in place of the diagram. */
  map?: string | null;
}

/** An invoice at a size that a phone can read, with its page one tap away. */
export function InvoiceView(props: Props): ReactElement {
  const [showsPage, setShowsPage] = useState(false);
  return (
    <>
      <Chips label="View" options={VIEWS} value={showsPage} onChange={setShowsPage} />
      {showsPage ? <PrintedPage {...props} /> : <ReadableInvoice invoice={props.invoice} />}
    </>
  );
}

function PrintedPage({ invoice, attachments, map }: Props): ReactElement {
  const { invoices } = useAccount().claims;
  const { data: photos } = useQuery({
    queryKey: ['invoice photos', ...attachments.map(({ id }) => id)],
    queryFn: () => invoices.photos(attachments),
    gcTime: 0,
  });
  return (
    <View style={useStyles().sheet}>
      <HtmlView title="Invoice preview" html={invoiceHtml(invoice, { photos, map })} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    aspectRatio: 8.5 / 11,
    overflow: 'hidden',
    borderRadius: SIZES.listRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
