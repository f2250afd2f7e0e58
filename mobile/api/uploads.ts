import {
  attachmentUploadSchema,
  MAX_PIECE_BYTES,
  MIN_PIECE_BYTES,
  MINUTE_MS,
  SECOND_MS,
  uploadStateSchema,
  type Attachment,
  type Clock,
  type UploadState,
} from '@detention/core';
import type { Client } from './client';
import { NoAnswer, Refusal } from './errors';

/** Time for the smallest piece at about 1 kbit/s. */
const PIECE_TIMEOUT_MS = 2 * MINUTE_MS;
/** A piece grows after one that took less than the first, and shrinks after one that took more than the second. */
const [QUICK_MS, SLOW_MS] = [4 * SECOND_MS, 20 * SECOND_MS];

/** `onProgress` is given the share of the file that the server holds, from 0 to 1. */
export type Upload = (
  attachment: Attachment,
  bytes: Uint8Array,
  onProgress: (share: number) => void,
) => Promise<Attachment>;

const isForgotten = (error: unknown): boolean => error instanceof Refusal && error.status === 404;

/** Sends a file in pieces sized to the signal. The server keeps the place, so a restart goes on from it too. */
export function createUpload(client: Client, clock: Clock): Upload {
  let pieceBytes = 4 * MIN_PIECE_BYTES;
  const resize = (factor: number): void =>
    void (pieceBytes = Math.min(MAX_PIECE_BYTES, Math.max(MIN_PIECE_BYTES, pieceBytes * factor)));

  async function sendPiece(id: string, bytes: Uint8Array, offset: number): Promise<UploadState> {
    const startMs = clock();
    const request = {
      method: 'PUT',
      url: `/uploads/${id}`,
      params: { offset },
      headers: { 'Content-Type': 'application/octet-stream' },
      data: bytes.slice(offset, offset + pieceBytes).buffer,
      timeout: PIECE_TIMEOUT_MS,
    };
    const state = await client(request, uploadStateSchema);
    if (clock() - startMs < QUICK_MS) resize(2);
    else if (clock() - startMs > SLOW_MS) resize(1 / 2);
    return state;
  }

  return async (attachment, bytes, onProgress) => {
    const data = { ...attachmentUploadSchema.parse(attachment), sizeBytes: bytes.length };
    const askPlace = (): Promise<UploadState> =>
      client({ method: 'POST', url: '/uploads', data, timeout: PIECE_TIMEOUT_MS }, uploadStateSchema);

    let state = await askPlace();
    // A drop is followed by a try at once. Two steps in a row that get no further leave it to the next round.
    for (let [furthest, idleSteps] = [state.receivedBytes, 0]; !state.attachment;) {
      if (idleSteps === 2) throw new NoAnswer();
      onProgress(state.receivedBytes / bytes.length);
      state = await sendPiece(attachment.id, bytes, state.receivedBytes).catch((error: unknown) => {
        if (error instanceof NoAnswer) resize(1 / 2);
        else if (!isForgotten(error)) throw error;
        return askPlace();
      });
      idleSteps = state.receivedBytes > furthest ? 0 : idleSteps + 1;
      furthest = Math.max(furthest, state.receivedBytes);
    }
    return state.attachment;
  };
}
