import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { S3Config } from '../config';
import type { ListedFile, MediaStore } from './mediaStore';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Passes every setting explicitly, so that the SDK never looks for credentials or an endpoint elsewhere. */
export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Config): S3 {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Several self-hosted stores do not implement the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      // Each download holds a socket at the phone's speed, so a cap would let slow phones block uploads.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

/** Rejects if the bucket is not accessible with `config`. */
export async function openS3MediaStore(config: S3Config): Promise<MediaStore> {
  const client = createS3Client(config);
  const Bucket = config.bucket;
  await client.listObjectsV2({ Bucket, MaxKeys: 1 });
  const listPages = (directory: string) =>
    paginateListObjectsV2({ client }, { Bucket, Prefix: `${directory}/` });

  return {
    async saveFile(key, sourcePath) {
      const { size } = await stat(sourcePath);
      const stream = createReadStream(sourcePath);
      try {
        await client.putObject({ Bucket, Key: key, Body: stream, ContentLength: size });
      } finally {
        stream.destroy();
      }
    },
    async openFile(key) {
      const object = await client.getObject({ Bucket, Key: key }).catch(ignoreMissingObject);
      return object && { stream: object.Body as Readable, byteCount: Number(object.ContentLength) };
    },
    async hasFile(key) {
      return (await client.headObject({ Bucket, Key: key }).catch(ignoreMissingObject)) !== null;
    },
    async listFiles(directory) {
      const files: ListedFile[] = [];
      for await (const { Contents: objects = [] } of listPages(directory)) {
        files.push(...objects.map(({ Key, Size }) => ({ key: String(Key), byteCount: Number(Size) })));
      }
      return files;
    },
    async removeFile(key) {
      await client.deleteObject({ Bucket, Key: key });
    },
    async removeDirectory(directory) {
      for await (const page of listPages(directory)) {
        const objects = page.Contents?.map(({ Key }) => ({ Key })) ?? [];
        if (objects.length === 0) continue;
        const { Errors: errors = [] } = await client.deleteObjects({ Bucket, Delete: { Objects: objects } });
        if (errors.length > 0) throw new Error(`DeleteObjects failed for ${errors.length} keys`);
      }
    },
  };
}

function ignoreMissingObject(error: Error): null {
  if (error.name !== 'NoSuchKey' && error.name !== 'NotFound') throw error;
  return null;
}
