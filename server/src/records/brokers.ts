import { BROKER_FIELDS, brokerSchema, mergeWrite } from '@detention/core';
import { writeAccount } from '../account/write-account';
import type { Context } from '../context';
import type { App } from '../http/types';
import { recountScores } from '../scores/recount';
import { toBroker } from './models';
import { findWritable, putRow } from './ownership';
import { deleteTarget } from './rated-target';
import { addDeleteRoute, addSaveRoute, sentAmong } from './record-routes';

export function registerBrokerRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'broker', brokerSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const stored = await findWritable(write.tx, write.user.id, 'broker', sent.id);
      const broker = stored ? mergeWrite(stored, sent, sentAmong(BROKER_FIELDS, request), context.clock()) : sent;
      if (broker !== stored) {
        await putRow(write, 'broker', broker);
        if (stored) await recountScores(write.tx, write.user.id, [broker.id]);
      }
      return toBroker(broker);
    }),
  );

  addDeleteRoute(app, context, 'broker', (write, id) => deleteTarget(write, 'broker', id));
}
