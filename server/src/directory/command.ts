import { readFile, stat } from 'node:fs/promises';
import { formatCount } from '@detention/core';
import type { Command } from 'commander';
import type { WithContext } from '../context';
import { OperatorError } from '../operator-error';
import { importPlaces, type RowOutcome } from './import/import-places';
import { readPlaces } from './import/read-places';
import { preloadDirectory } from './preload';

const MAX_FILE_MB = 50;

const HELP = `
Columns: name, city, state, and optionally address, type (dock, ramp or port), lat, lng and
approximate (yes or no). BTS's NTAD rail and Ro/Ro lists and USDA FSIS's directory are read as
they are. A second run adds nothing, and a failed run changes nothing.
With the embedded database, stop the server first.`;

async function readList(file: string): Promise<Uint8Array> {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (stats.size > MAX_FILE_MB * 2 ** 20) throw new OperatorError(`A list can be at most ${MAX_FILE_MB} MB. Split it.`);
  return readFile(file);
}

/** Skipped rows and the totals come last, where they are still in view after a long list. */
function report(outcomes: RowOutcome[]): string {
  const rowsThatWere = (kind: string): RowOutcome[] => outcomes.filter(({ outcome }) => outcome === kind);
  const lines = ['added', 'updated', 'skipped']
    .flatMap(rowsThatWere)
    .map(({ row, outcome, name, reason }) => `Row ${row} ${outcome}: ${JSON.stringify(name)}. ${reason}`);
  const totals = ['added', 'updated', 'unchanged', 'skipped'].map(
    (kind) => `${formatCount(rowsThatWere(kind).length)} ${kind}`,
  );
  return [...lines, `${totals.join(', ')}.`].join('\n');
}

export function addImportCommand(program: Command, withContext: WithContext): void {
  program
    .command('import')
    .description('add the facilities in a CSV or GeoJSON file to the shared directory')
    .argument('<file>', 'a UTF-8 CSV file or a GeoJSON FeatureCollection')
    .addHelpText('after', HELP)
    .action(async (file: string) => {
      const list = readPlaces(await readList(file));
      if (list.places.length === 0) {
        const skipped = report(list.skipped.map((row) => ({ ...row, outcome: 'skipped' })));
        throw new OperatorError(`${skipped}\nThe file holds no facility that can be imported.`);
      }
      await withContext(async (context) => {
        await preloadDirectory(context);
        console.log(report(await importPlaces(context.db, list)));
      });
    });
}
