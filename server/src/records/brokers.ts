import { RECORD_TYPES, brokerSchema, invoiceContacts, recipientsSchema, type Broker } from '@detention/core';
import type { Context } from '../context';
import type { App } from '../http/types';
import { toRecord } from '../rows/models';
import { findWritable, putRow } from '../rows/ownership';
import { mergeSent, type Sent } from '../rows/sent';
import { writeAccount } from '../rows/write-account';
import { recountBroker } from '../scores/recount';
import { deleteTarget } from './rated-target';
import { addDeleteRoute, addSaveRoute } from './record-routes';
import { requireWholeLayover } from './terms';

/** Several addresses in `email` are kept as the first and `moreEmails`. */
function withContactsApart(sent: Sent<Broker>): Sent<Broker> {
  const contacts = invoiceContacts(sent.record.email);
  if (!contacts.moreEmails) return sent;
  const { versions } = sent.record;
  return {
    record: {
      ...sent.record,
      ...contacts,
      versions: { ...versions, ...(versions.email && { moreEmails: versions.email }) },
    },
    fields: [...sent.fields, 'moreEmails'],
  };
}

export function registerBrokerRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'broker', brokerSchema.extend({ email: recipientsSchema }), (given, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const sent = withContactsApart(given);
      const stored = await findWritable(write.tx, write.user.id, 'broker', sent.record.id);
      const broker = stored ? mergeSent(stored, sent, RECORD_TYPES.broker.editable, context.clock()) : sent.record;
      if (broker !== stored) {
        requireWholeLayover(sent, broker);
        await putRow(write, 'broker', broker);
        if (stored) await recountBroker(write.tx, write.user.id, broker.id);
      }
      return toRecord('broker', broker);
    }),
  );

  addDeleteRoute(app, context, 'broker', (write, id) => deleteTarget(write, 'broker', id));
}
