import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import * as BackgroundTask from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { phone } from '../support/app/phone';

// The other suites trust the test phone, so this one checks that it can fail as a real one does.

TaskManager.defineTask('work', async () => BackgroundTask.BackgroundTaskResult.Success);

let server;
let url;

beforeAll(async () => {
  server = createServer(async (request, response) => {
    if (request.url === '/drop') request.socket.destroy();
    else if (request.url !== '/hang') response.end(await text(request));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(() => phone.wipe());

test('SQL runs on real SQLite, and a failed transaction is rolled back', async () => {
  const db = await openDatabaseAsync('test.db');
  await db.execAsync('CREATE TABLE notes (id INTEGER PRIMARY KEY, body TEXT UNIQUE)');
  const add = (body) => db.runAsync('INSERT INTO notes (body) VALUES (?)', [body]);
  expect(await add('one')).toMatchObject({ changes: 1, lastInsertRowId: 1 });
  await expect(db.withTransactionAsync(() => add('two').then(() => add('one')))).rejects.toThrow('UNIQUE');
  expect(await db.getAllAsync('SELECT * FROM notes')).toEqual([{ id: 1, body: 'one' }]);
  expect(await db.getFirstAsync('SELECT * FROM notes WHERE id = $id', { $id: 2 })).toBeNull();
});

test("axios sends text and files through React Native's XMLHttpRequest", async () => {
  expect((await axios.post(url, { title: '日本語' })).data).toEqual({ title: '日本語' });
  phone.disk.set('file:///documents/a.jpg', Buffer.from('pixels'));
  const form = new FormData();
  form.append('file', { uri: 'file:///documents/a.jpg', name: 'a.jpg', type: 'image/jpeg' });
  expect((await axios.post(url, form)).data).toMatch(/filename="a.jpg"\r\nContent-Type: image\/jpeg\r\n\r\npixels/);
});

test('a dropped reply, a silent server and airplane mode each fail the request', async () => {
  await expect(axios.get(`${url}/drop`)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  await expect(axios.get(`${url}/hang`, { timeout: 20 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
  phone.setOnline(false);
  await expect(axios.get(url)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(phone.requests).toHaveLength(3);
});

test('NetInfo hears of airplane mode', async () => {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  expect((await NetInfo.fetch()).isConnected).toBe(true);
  phone.setOnline(false);
  expect((await NetInfo.fetch()).isConnected).toBe(false);
});

test('a registered background task runs when the system wakes the app', async () => {
  await BackgroundTask.registerTaskAsync('work');
  expect(await phone.wakeInBackground()).toEqual([BackgroundTask.BackgroundTaskResult.Success]);
});

test('the keychain refuses a malformed key, and outlasts a relaunch', async () => {
  await expect(SecureStore.setItemAsync('a:b', 'secret')).rejects.toThrow('Invalid key');
  await SecureStore.setItemAsync('a.b', 'secret');
  phone.killApp();
  expect(await require('expo-secure-store').getItemAsync('a.b')).toBe('secret');
  expect(require('expo-crypto').randomUUID()).toMatch(/^[0-9a-f-]{36}$/);
});
