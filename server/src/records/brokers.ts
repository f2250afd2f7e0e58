import { RECORD_TYPES, brokerSchema } from '@detention/core';
import type { Context } from '../context';
import type { App } from '../http/types';
import { toRecord } from '../rows/models';
import { findWritable, putRow } from '../rows/ownership';
import { mergeSent } from '../rows/sent';
import { writeAccount } from '../rows/write-account';
import { recountScores } from '../scores/recount';
import { deleteTarget } from './rated-target';
import { addDeleteRoute, addSaveRoute } from './record-routes';

export function registerBrokerRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'broker', brokerSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const stored = await findWritable(write.tx, write.user.id, 'broker', sent.record.id);
      const broker = stored ? mergeSent(stored, sent, RECORD_TYPES.broker.editable, context.clock()) : sent.record;
      if (broker !== stored) {
        await putRow(write, 'broker', broker);
        if (stored) await recountScores(write.tx, write.user.id, [broker.id]);
      }
      return toRecord('broker', broker);
    }),
  );

  addDeleteRoute(app, context, 'broker', (write, id) => deleteTarget(write, 'broker', id));
}
