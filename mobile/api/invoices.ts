import { z } from 'zod';
import type { Client } from './client';

/** Long enough to lay out and download 20 photos. */
const INVOICE_TIMEOUT_MS = 90_000;

// Truck-stop Wi-Fi answers with a sign-in page, which must not be saved as the invoice.
const pdfSchema = z.custom<ArrayBuffer>(
  (bytes) => String.fromCharCode(...new Uint8Array((bytes as ArrayBuffer).slice(0, 5))) === '%PDF-',
);

export function getInvoicePdf(client: Client, stopId: string): Promise<ArrayBuffer> {
  const url = `/stops/${stopId}/invoice.pdf`;
  return client({ url, responseType: 'arraybuffer', timeout: INVOICE_TIMEOUT_MS }, pdfSchema);
}

export function getSentInvoicePdf(client: Client, claimId: string, serial: number): Promise<ArrayBuffer> {
  const url = `/claims/${claimId}/invoice.pdf`;
  return client({ url, params: { serial }, responseType: 'arraybuffer', timeout: INVOICE_TIMEOUT_MS }, pdfSchema);
}
