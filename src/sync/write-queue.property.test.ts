import fc from 'fast-check';

import { type Fault, INVALID_TEXT } from '../../dev/testing/collection-server';
import { launchSignedInPhone } from '../../dev/testing/simulated-phone';

const ACCOUNT_IDS = ['a', 'b'];
const FAULTS: Fault[] = ['unreachable', 'serverError', 'lostResponse'];

const text = fc.constantFrom('one', 'two', 'three', INVALID_TEXT);
const step = fc.oneof(
  fc.record({ type: fc.constant('create'), text }),
  fc.record({ type: fc.constant('update'), text, index: fc.nat() }),
  fc.record({ type: fc.constant('remove'), index: fc.nat() }),
  fc.record({ type: fc.constant('fault'), fault: fc.constantFrom(...FAULTS) }),
  fc.record({ type: fc.constant('kill'), operationCount: fc.nat(8) }),
  fc.record({ type: fc.constant('switchAccount'), accountId: fc.constantFrom(...ACCOUNT_IDS) }),
  fc.record({ type: fc.constantFrom('relaunch', 'disconnect', 'reconnect', 'revokeToken') }),
);

/** `shown` is what the user last entered; `saved` is the last entry that the server accepts. */
function createModel() {
  return { shown: new Map<string, string>(), saved: new Map<string, string>() };
}

async function runStep(phone, models, action, stepIndex) {
  const { shown, saved } = models[phone.dataLayer.session.getState().accountId];
  const id =
    action.type === 'create' ? `n${stepIndex}` : [...shown.keys()][action.index % shown.size];

  switch (action.type) {
    case 'create':
    case 'update':
      if (!id) return;
      if (action.type === 'create') await phone.notes.create({ id, text: action.text });
      else await phone.notes.update(id, { text: action.text });
      shown.set(id, action.text);
      if (action.text !== INVALID_TEXT) saved.set(id, action.text);
      return;
    case 'remove':
      if (!id) return;
      await phone.notes.remove(id);
      shown.delete(id);
      saved.delete(id);
      return;
    case 'fault':
      return phone.server.faults.push(action.fault);
    case 'kill':
      phone.remainingOperationCount = action.operationCount;
      void phone.reconnect();
      await jest.advanceTimersByTimeAsync(0);
      return phone.launch();
    case 'switchAccount':
      phone.revokeToken();
      return phone.signIn(action.accountId);
    case 'relaunch':
      return phone.launch();
    case 'disconnect':
      return (phone.server.isReachable = false);
    case 'reconnect':
      return phone.reconnect();
    case 'revokeToken':
      return phone.revokeToken();
  }
}

const getTextsById = (notes) => new Map([...notes].map((note) => [note.id, note.text]));

test('any interleaving of writes, faults, kills and account switches ends with the expected rows', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const phone = await launchSignedInPhone('a');
      const models = { a: createModel(), b: createModel() };
      for (const [stepIndex, action] of steps.entries())
        await runStep(phone, models, action, stepIndex);

      phone.server.faults.length = 0;
      await jest.advanceTimersByTimeAsync(0);
      for (const accountId of ACCOUNT_IDS) {
        await phone.signIn(accountId);
        await phone.reconnect();
        await phone.refresh();

        expect(getTextsById(phone.server.getNotes(accountId).values())).toEqual(
          models[accountId].saved,
        );
        expect(getTextsById(phone.getRows())).toEqual(models[accountId].shown);
        for (const row of phone.getRows()) {
          expect(row.sync.status).toBe(row.text === INVALID_TEXT ? 'rejected' : 'synced');
        }
      }
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});
