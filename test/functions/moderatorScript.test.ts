import { paths } from '@meguri/domain/paths';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../../dev/addresses';
import { addUser, setAccount, stored } from '../support/backend';
import { addModerator } from '../support/reports';

// This environment points the Admin SDK at the emulators.
const run = (...args) =>
  promisify(execFile)('node', ['--import', 'tsx', 'scripts/moderator.ts', PROJECT_ID, ...args], {
    env: process.env,
  });

test('the operator’s script appoints and removes moderators, and names a mistake', async () => {
  const [user, moderator] = await Promise.all([addUser(), addModerator()]);
  await setAccount(user, { pointBalance: 70 });

  await Promise.all([
    run('appoint', `@${user.handle.toUpperCase()}`),
    run('remove', moderator.handle),
    expect(run('appoint', 'not_there')).rejects.toThrow('Nobody has the handle @not_there.'),
    expect(run('promote', user.handle)).rejects.toThrow('Usage:'),
  ]);

  expect(await stored(paths.account(user.uid))).toEqual({ role: 'moderator', pointBalance: 70 });
  expect(await stored(paths.account(moderator.uid))).toEqual({ role: 'user' });
});
