import initSqlJs from 'sql.js';
import { SimulatedPhone } from '../../dev/phone/phone';

const loadingSql = initSqlJs();

/** A phone whose only app writes down the signals that it gets. */
export async function probedPhone(options = {}, onWake = async (_ports) => {}) {
  const heard = [];
  const phone = new SimulatedPhone({
    sql: await loadingSql,
    delay: async () => {},
    start: (ports) => {
      ports.signals.onWake(async () => {
        heard.push(...ports.signals.take());
        await onWake(ports);
      });
      return ports;
    },
  });
  await phone.reset({ now: '2027-03-01T09:00', ...options });
  heard.length = 0;
  return { phone, heard, takeKinds: () => heard.splice(0).map(({ kind }) => kind) };
}
