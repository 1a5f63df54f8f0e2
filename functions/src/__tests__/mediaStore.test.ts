import { randomBytes, randomUUID } from 'node:crypto';

import { AwsClient } from 'aws4fetch';

import { MAX_STORED_CHUNK_BYTES } from '@contracts/mediaStore';
import { createMemoryMediaStore } from '@test/fakes/createMemoryMediaStore';

import { createS3MediaStore } from '../media/createS3MediaStore';

const s3Config = {
  bucketUrl: process.env.S3_TEST_BUCKET_URL,
  region: 'us-east-1',
  accessKeyId: process.env.AWS_ACCESS_KEY_ID,
  secretAccessKey: process.env.AWS_SECRET_ACCESS_KEY,
};

function describeContract(createStore) {
  const createPath = () => `backup/${randomUUID()}/chunk`;

  test('returns a full-size chunk byte for byte', async () => {
    const store = createStore();
    const bytes = randomBytes(MAX_STORED_CHUNK_BYTES);
    const id = await store.put(createPath(), bytes);
    expect(bytes.equals(await store.get(id))).toBe(true);
  });

  test('counts an object that was put twice once', async () => {
    const [store, path] = [createStore(), createPath()];
    const { usedBytes } = await store.usage();
    await store.put(path, new Uint8Array(100));
    await store.put(path, new Uint8Array(40));
    expect(await store.usage()).toEqual({ usedBytes: usedBytes + 40 });
  });

  test('refuses a deleted object', async () => {
    const store = createStore();
    const id = await store.put(createPath(), new Uint8Array(1));
    await store.delete(id);
    await expect(store.get(id)).rejects.toMatchObject({ kind: 'Refused' });
  });

  test('deletes a missing object without an error', async () => {
    await expect(createStore().delete(createPath())).resolves.toBeUndefined();
  });
}

describe('the in-memory store', () => {
  describeContract(createMemoryMediaStore);

  test('reports QuotaFull past its quota', async () => {
    const store = Object.assign(createMemoryMediaStore(), { quotaBytes: 10 });
    await expect(store.put('a', new Uint8Array(11))).rejects.toMatchObject({ kind: 'QuotaFull' });
  });
});

const describeWithServer = s3Config.bucketUrl ? describe : describe.skip;

describeWithServer('the S3 store at S3_TEST_BUCKET_URL', () => {
  beforeAll(() =>
    new AwsClient({ ...s3Config, service: 's3' }).fetch(s3Config.bucketUrl, { method: 'PUT' }),
  );

  describeContract(() => createS3MediaStore(s3Config));

  test('is refused with a wrong secret', async () => {
    const store = createS3MediaStore({ ...s3Config, secretAccessKey: 'wrong' });
    await expect(store.put('a', new Uint8Array(1))).rejects.toMatchObject({ kind: 'Refused' });
  });
});
