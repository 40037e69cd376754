import { randomUUID } from 'node:crypto';
import type { S3Config } from '../../server/src/config';
import { createS3Client } from '../../server/src/media/s3MediaStore';

export const hasTestObjectStore = Boolean(process.env.TEST_S3_ENDPOINT);

/** Creates an empty bucket in the object store that the TEST_S3_* variables name. */
export async function createTestBucket() {
  if (!hasTestObjectStore) throw new Error('TEST_S3_ENDPOINT is not set');
  const Bucket = `benchtag-test-${randomUUID()}`;
  const config: S3Config = {
    endpoint: process.env.TEST_S3_ENDPOINT ?? '',
    bucket: Bucket,
    region: 'us-east-1',
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
  };
  const client = createS3Client(config);
  await client.createBucket({ Bucket });

  return {
    config,
    async remove() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket });
      await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket, Key })));
      await client.deleteBucket({ Bucket });
      client.destroy();
    },
  };
}
