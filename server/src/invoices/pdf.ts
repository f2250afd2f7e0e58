import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@detention/core';
import { Piscina } from 'piscina';

const extension = extname(import.meta.url);

// One low-priority thread, started on demand: a page of layout would otherwise hold up every stamp behind it.
const renderer = new Piscina({
  filename: fileURLToPath(new URL(`pdf-worker${extension}`, import.meta.url)),
  execArgv: extension === '.ts' ? ['--require', 'tsx/cjs'] : [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * MINUTE_MS,
  niceIncrement: 10,
});

/** Prints a `paperDocument`. The title goes at the foot of every page. */
export async function htmlToPdf(html: string, title: string): Promise<Buffer> {
  return Buffer.from(await renderer.run({ html, title }));
}
