import { readdir, rm, writeFile } from 'node:fs/promises';
import { createFolderFileRemover } from '../../dev/functions/folderFileRemover';
import { createDocumentMediaStore } from '../../dev/phone/documentMediaStore';
import { mediaFaultsFile } from '../../dev/server/mediaFaults';
import { createDevServer } from '../../dev/standIns/devServer';
import { createFolderMediaStore } from '../../dev/standIns/folderMediaStore';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import { aLogin, auth, eventually, filesOf, ports } from '../support/backend';
import { idTokenFor } from '../support/callAs';
import { bytesAt, reactNativeFs } from '../support/phone/fileSystem';
import { UploadRequest } from '../support/UploadRequest';
import { fileRemoverContract, mediaStoreContract, upload } from './mediaContracts';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/phone/fileSystem').reactNativeFs,
);
global.XMLHttpRequest = UploadRequest;

const FAULTS_FILE = mediaFaultsFile(TEST_DATA_DIR);
const setFaults = ({ uid }, faults) =>
  writeFile(FAULTS_FILE, JSON.stringify({ ...faults, prefix: uid }));
afterEach(() => rm(FAULTS_FILE, { force: true }));

const usersOf = createStore => async () => {
  const { email, password } = aLogin();
  const { uid } = await auth.createUser({ email, password });
  const devServer = createDevServer(ports, () => idTokenFor({ email, password }));
  return { uid, devServer, mediaStore: createStore(devServer, uid) };
};
const newBrowserUser = usersOf(server => createFolderMediaStore(server, file => bytesAt(file.uri)));
const phoneOf = uid => `${reactNativeFs.DocumentDirectoryPath}/${uid}`;
const newPhoneUser = usersOf((server, uid) => createDocumentMediaStore(server, phoneOf(uid)));

describe.each([
  ['browser', newBrowserUser],
  ['phone', newPhoneUser],
])("the %s's MediaStore stand-in", (_, newUser) => {
  mediaStoreContract(newUser);

  test('can be made to fail', async () => {
    const user = await newUser();
    await setFaults(user, { failureRate: 1 });

    await expect(upload(user)).rejects.toMatchObject({ reason: 'unreachable' });
    expect(filesOf(user)).toEqual([]);
  });

  test("can be made so slow that another user's upload overtakes it", async () => {
    const [slow, quick] = [await newUser(), await newUser()];
    const patience = new AbortController();
    await setFaults(slow, { delayMs: 600_000 });

    const waiting = upload(slow, { signal: patience.signal });
    const { path } = await upload(quick);
    expect([filesOf(slow), filesOf(quick)]).toEqual([[], [path]]);

    patience.abort();
    await expect(waiting).rejects.toThrow();
  });
});

test('a phone keeps what it has shown, and needs no server for it after a restart', async () => {
  const creator = await newBrowserUser();
  const { path, bytes } = await upload(creator);
  const { uid, devServer, mediaStore } = await newPhoneUser();
  mediaStore.getUrl(path);
  await eventually(async () =>
    expect(await readdir(phoneOf(uid))).toEqual([path.replace('/', '_')]),
  );

  await setFaults(creator, { failureRate: 1 });
  const restarted = createDocumentMediaStore(devServer, phoneOf(uid));

  expect(await eventually(() => bytesAt(restarted.getUrl(path)))).toEqual(bytes);
});

describe('the FileRemover stand-in', () => {
  fileRemoverContract(createFolderFileRemover(TEST_DATA_DIR), newBrowserUser);
});
