import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD } from './users.mjs';

const MAX_BATCH_SIZE = 200;

const readResponse = async (response) => {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
};

/**
 * Signs a demo user in and returns a client of the HTTP API.
 * @param {string} serverUrl
 * @param {string} username
 */
export const createClient = async (serverUrl, username) => {
  const authorization = {};

  const sendJson = (method, path, body, headers) =>
    fetch(serverUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...authorization, ...headers },
      body: JSON.stringify(body),
    }).then(readResponse);

  const uploadPhoto = async (transactionId, pictureName) => {
    const id = randomUUID();
    const picture = await readFile(`dev/pictures/${pictureName}.jpg`);
    const body = new FormData();
    body.append('id', id);
    body.append('transactionId', transactionId);
    body.append('file', new Blob([picture], { type: 'image/jpeg' }), 'photo.jpg');
    await fetch(`${serverUrl}/photos`, { method: 'POST', headers: authorization, body }).then(
      readResponse,
    );
    return id;
  };

  const attachPhoto = async ({ pictureName, ...transaction }) =>
    pictureName
      ? { ...transaction, photoIds: [await uploadPhoto(transaction.id, pictureName)] }
      : transaction;

  // A transaction's `pictureName` is uploaded as its photo.
  const postTransactions = async (transactions, headers) => {
    for (let start = 0; start < transactions.length; start += MAX_BATCH_SIZE) {
      const batch = [];
      for (const transaction of transactions.slice(start, start + MAX_BATCH_SIZE)) {
        batch.push(await attachPhoto(transaction));
      }
      const body = { transactions: batch };
      const { results } = await sendJson('POST', '/transactions/batch', body, headers);
      const failure = results.find(({ status }) => status !== 'sent');
      if (failure) throw new Error(`transaction ${failure.id} was rejected: ${failure.reason}`);
    }
  };

  const { token } = await sendJson('POST', '/auth/login', {
    username,
    password: DEMO_PASSWORD,
    deviceName: 'Demo phone',
  });
  authorization.Authorization = `Bearer ${token}`;
  return { sendJson, postTransactions };
};
