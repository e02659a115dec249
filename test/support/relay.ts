import { startMailCatcher } from '../../dev/server/mail-catcher';

const refusal = (reply) =>
  reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null;

/**
 * A real SMTP server that a test can make misbehave. Each of `rules` may give a refusal, such as
 * "550 5.1.1 Unknown", for its step: `connect`, `from`, `to` or `data`. `acknowledge` is awaited
 * once a mail is in the inbox, before the final reply.
 */
export async function startRelay() {
  const inbox = [];
  /** Each recipient that was asked for, refused or not. */
  const tries = [];
  const open = new Set();
  let rules = {};
  let connections = 0;

  const start = (port?) =>
    startMailCatcher(
      async (to, mail) => {
        const refused = refusal(rules.data?.(to, mail));
        if (refused) throw refused;
        inbox.push({ ...mail, to });
        await rules.acknowledge?.(to);
      },
      {
        port,
        onConnect({ id }, done) {
          const refused = refusal(rules.connect?.(open.size));
          connections++;
          if (!refused) open.add(id);
          done(refused);
        },
        onClose: ({ id }) => open.delete(id),
        onMailFrom: (_address, _session, done) => done(refusal(rules.from?.())),
        onRcptTo({ address }, _session, done) {
          tries.push(address);
          done(refusal(rules.to?.(address)));
        },
      },
    );
  let smtp = await start();

  return {
    url: smtp.url,
    inbox,
    triesFor: (address) => tries.filter((tried) => tried === address).length,
    connections: () => connections,
    follow: (next = {}) => void (rules = next),
    stop: () => smtp.stop(),
    start: async () => void (smtp = await start(smtp.port)),
  };
}
