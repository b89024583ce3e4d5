import { paths } from '@meguri/domain/paths';
import { addUser, eventually, storedIn } from '../support/backend';
import {
  addDevices,
  newWorkBy,
  purchaseOf,
  pushesTo,
  pushService,
  replyBy,
  tell,
} from '../support/people';

const AWKWARD = '<b>{{count}}</b> $t(x)';
const shownOn = token => pushesTo(token).map(({ title, body }) => `${title} | ${body}`);

test('every kind of notification is pushed in the language of each device', async () => {
  const [user, actor] = await Promise.all([addUser(), addUser({ displayName: '𠮷 $&' })]);
  const [english] = await addDevices([user], 'en');
  const [japanese] = await addDevices([user], 'ja');

  await tell(
    user,
    newWorkBy(actor, 'work', AWKWARD),
    replyBy(actor, 'job', '表紙'),
    ...['paid', 'failed', 'refunded'].map(outcome => purchaseOf(1_200, outcome)),
  );

  await eventually(() => expect(pushesTo(english, japanese)).toHaveLength(10));
  expect(shownOn(english).sort()).toEqual([
    'Meguri | You bought 1,200 pt',
    'Meguri | Your purchase of 1,200 pt failed',
    'Meguri | Your purchase of 1,200 pt was refunded',
    `𠮷 $& | Posted a new work: ${AWKWARD}`,
    '𠮷 $& | Replied about: 表紙',
  ]);
  expect(shownOn(japanese).sort()).toEqual([
    'Meguri | 1,200 ptの購入が返金されました',
    'Meguri | 1,200 ptを購入しました',
    'Meguri | 1,200 ptを購入できませんでした',
    '𠮷 $& | 依頼「表紙」に返信しました',
    `𠮷 $& | 新作「${AWKWARD}」を投稿しました`,
  ]);
});

test('a dead token is dropped, and the other device still gets the push', async () => {
  const user = await addUser();
  const [dead, live] = await addDevices([user, user]);
  pushService.deleteToken(dead);

  await tell(user, purchaseOf(500, 'paid'));

  await eventually(async () =>
    expect(await storedIn(paths.devices(user.uid))).toMatchObject([{ token: live }]),
  );
  expect(pushesTo(dead, live)).toMatchObject([{ token: live }]);
});
