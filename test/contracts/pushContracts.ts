import type { Push } from '../../frontend/src/shared/ports/Push';
import type { PushMessage, PushSender } from '../../functions/src/ports/PushSender';

/** A fresh installation, and the hand of the person who holds it. */
export interface PushDevice {
  /** The adapter, as a new start of the app builds it. */
  launch: () => Push;
  /** Arranges the answer to the system's question. */
  willAnswer: (answer: 'granted' | 'denied') => Promise<void>;
  /** The pushes that the device was sent, once they have arrived. */
  received: () => Promise<Pick<PushMessage, 'title' | 'body' | 'collapseId'>[]>;
  tapLatest: () => Promise<void>;
}

export interface PushRig {
  sender: PushSender;
  newDevice: () => Promise<PushDevice>;
}

const SHOWN = { title: '𠮷 🐇', body: '<b>{{count}}</b> $t(x) "新作"', collapseId: 'c'.repeat(64) };
const PAYLOAD = JSON.stringify({ title: '𠮷'.repeat(100) });
const messageTo = token => ({ ...SHOWN, token, payload: PAYLOAD });

async function registeredDevice(rig: PushRig) {
  const device = await rig.newDevice();
  const push = device.launch();
  await device.willAnswer('granted');
  await push.requestPermission();
  return { device, push, token: await push.getToken() };
}

function nextTap(push: Push) {
  let stop;
  return new Promise(resolve => {
    stop = push.onTap(resolve);
  }).finally(() => stop());
}

export function describePush(name: string, rig: PushRig) {
  describe(`Push: ${name}`, () => {
    test.each([
      ['granted', 'denied'],
      ['denied', 'granted'],
    ])('is undecided until asked, and then stays %s', async (answer, secondAnswer) => {
      const device = await rig.newDevice();
      await device.willAnswer(answer);
      expect(await device.launch().getPermission()).toBe('undecided');

      expect(await device.launch().requestPermission()).toBe(answer);

      await device.willAnswer(secondAnswer);
      expect(await device.launch().requestPermission()).toBe(answer);
      expect(await device.launch().getPermission()).toBe(answer);
    });

    test('each device has its own token, which outlives a restart', async () => {
      const { device, token } = await registeredDevice(rig);

      expect(await device.launch().getToken()).toBe(token);
      expect((await registeredDevice(rig)).token).not.toBe(token);
    });

    test('deleting a token can be repeated, and the next token is another', async () => {
      const { push, token } = await registeredDevice(rig);

      await push.deleteToken();
      await push.deleteToken();

      expect(await push.getToken()).not.toBe(token);
    });

    test('reports the tap that started the app once, and later taps as they come', async () => {
      const { device, token } = await registeredDevice(rig);
      await rig.sender.send([messageTo(token)]);
      await device.tapLatest();
      const push = device.launch();
      expect(await nextTap(push)).toBe(PAYLOAD);

      const later = nextTap(push);
      await rig.sender.send([{ ...messageTo(token), payload: 'later' }]);
      await device.tapLatest();

      expect(await later).toBe('later');
    });
  });
}

export function describePushSender(name: string, rig: PushRig) {
  describe(`PushSender: ${name}`, () => {
    test('delivers a push as written, to its device alone', async () => {
      const addressee = await registeredDevice(rig);
      const bystander = await registeredDevice(rig);

      expect(await rig.sender.send([messageTo(addressee.token)])).toEqual({ deadTokens: [] });

      expect(await addressee.device.received()).toMatchObject([SHOWN]);
      expect(await bystander.device.received()).toEqual([]);
    });

    test('reports deleted and malformed tokens as dead, and delivers to the rest', async () => {
      const gone = await registeredDevice(rig);
      const live = await registeredDevice(rig);
      await gone.push.deleteToken();

      const sent = await rig.sender.send([gone.token, 'no token', live.token].map(messageTo));

      expect(new Set(sent.deadTokens)).toEqual(new Set([gone.token, 'no token']));
      expect(await live.device.received()).toHaveLength(1);
    });
  });
}
