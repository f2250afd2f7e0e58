import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/throwaway-postgres.mjs';

const [POSTFIX, DOVECOT] = ['/usr/sbin/postfix', '/usr/sbin/dovecot'];
const NOBODY = 65534;
const PASSWORD = 'p@ss word';

/** Postfix starts only as root. */
export const canRunPostOffice = process.getuid?.() === 0 && existsSync(POSTFIX) && existsSync(DOVECOT);

/** It takes any recipient and bounces later, as a relay does. Mail for slow.example waits, and the rest has no way out. */
const mainCf = (root: string, mailboxes: string[]) => `
compatibility_level = 3.6
queue_directory = ${root}/queue
data_directory = ${root}/data
maillog_file_prefixes = ${root}
maillog_file = ${root}/postfix.log
myhostname = relay.pay.example
inet_interfaces = 127.0.0.1
inet_protocols = ipv4
mynetworks = 127.0.0.0/8
mydestination =
alias_maps =
smtpd_peername_lookup = no
smtpd_reject_unlisted_recipient = no
default_transport = error:5.1.2 outside delivery is off
relay_transport = $default_transport
transport_maps = inline:{ {slow.example = retry:4.4.1 the host does not answer} }
delay_warning_time = 1s
queue_run_delay = 2s
minimal_backoff_time = 2s
maximal_backoff_time = 2s
virtual_mailbox_domains = pay.example broker.example driver.example
virtual_mailbox_base = ${root}/boxes
virtual_mailbox_maps = inline:{ ${mailboxes.map((address) => `${address}=${address}/`).join(', ')} }
virtual_uid_maps = static:${NOBODY}
virtual_gid_maps = static:${NOBODY}
`;

/** There is no SMTP client among these. */
const masterCf = (port: number) => `
127.0.0.1:${port} inet n - n - - smtpd
cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
rewrite unix - - n - - trivial-rewrite
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
trace unix - - n - 0 bounce
flush unix n - n 1000? 0 flush
proxymap unix - - n - - proxymap
error unix - - n - - error
retry unix - - n - - error
virtual unix - n n - - virtual
anvil unix - - n - 1 anvil
postlog unix-dgram n - n - 1 postlogd
`;

const dovecotConf = (root: string, port: number) => `
base_dir = ${root}/dovecot
state_dir = ${root}/dovecot
log_path = ${root}/dovecot.log
protocols = imap
listen = 127.0.0.1
ssl = no
disable_plaintext_auth = no
mail_location = maildir:${root}/boxes/%u
passdb {
  driver = passwd-file
  args = ${root}/passwords
}
userdb {
  driver = static
  args = uid=${NOBODY} gid=${NOBODY} home=${root}/boxes/%u
}
service imap-login {
  inet_listener imap {
    port = ${port}
  }
}
`;

const listens = (port: number) =>
  new Promise<boolean>((resolve) => {
    const socket = connect(port, '127.0.0.1', () => (socket.destroy(), resolve(true))).on('error', () =>
      resolve(false),
    );
  });

/** Debian's Postfix and Dovecot on loopback, with all their files in a folder of their own. */
export async function startPostOffice(bounceAddress: string, others: string[]) {
  const root = mkdtempSync(join(tmpdir(), 'detention-post-'));
  const [etc, smtpPort, imapPort] = [join(root, 'etc'), await freePort(), await freePort()];
  chmodSync(root, 0o755);
  for (const folder of ['etc', 'queue', 'boxes']) mkdirSync(join(root, folder));
  chmodSync(join(root, 'boxes'), 0o777);
  writeFileSync(join(etc, 'main.cf'), mainCf(root, [bounceAddress, ...others]));
  writeFileSync(join(etc, 'master.cf'), masterCf(smtpPort));
  writeFileSync(join(root, 'dovecot.conf'), dovecotConf(root, imapPort));
  writeFileSync(join(root, 'passwords'), `${bounceAddress}:{PLAIN}${PASSWORD}\n`);

  execFileSync(POSTFIX, ['-c', etc, 'start']);
  const dovecot = spawn(DOVECOT, ['-F', '-c', join(root, 'dovecot.conf')], { stdio: 'inherit' });
  const dovecotEnded = once(dovecot, 'exit');
  onTestFinished(async () => {
    execFileSync(POSTFIX, ['-c', etc, 'stop']);
    dovecot.kill();
    await dovecotEnded;
    rmSync(root, { recursive: true, force: true, maxRetries: 5 });
  });
  for (const port of [smtpPort, imapPort]) await expect.poll(() => listens(port), { timeout: 30_000 }).toBe(true);

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    imapUrl: `imap://${encodeURIComponent(bounceAddress)}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${imapPort}`,
    mailTo(address: string) {
      const folders = ['new', 'cur'].map((name) => join(root, 'boxes', address, name)).filter(existsSync);
      return folders.flatMap((folder) => readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8')));
    },
  };
}
