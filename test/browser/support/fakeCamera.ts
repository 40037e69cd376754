import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const FRAME = { width: 640, height: 480 };
const MARGIN = 60;
const BACKGROUND_LUMA = 160;
const NEUTRAL_CHROMA = 128;
const PIXEL_COUNT = FRAME.width * FRAME.height;

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;

/** Encodes one greyscale frame as a YUV4MPEG2 video, which Chromium plays in a loop. */
function encodeVideo(lumaPlane: Buffer): Buffer {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), lumaPlane, Buffer.alloc(PIXEL_COUNT / 2, NEUTRAL_CHROMA)]);
}

function renderLumaPlane(image: Buffer): Promise<Buffer> {
  const background = { r: BACKGROUND_LUMA, g: BACKGROUND_LUMA, b: BACKGROUND_LUMA };
  return sharp(image)
    .flatten({ background })
    .resize(FRAME.width - 2 * MARGIN, FRAME.height - 2 * MARGIN, { fit: 'contain', background })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background })
    .greyscale()
    .raw()
    .toBuffer();
}

export async function createFakeCamera(videoPath: string) {
  const emptyVideo = encodeVideo(Buffer.alloc(PIXEL_COUNT, BACKGROUND_LUMA));
  await writeFile(videoPath, emptyVideo);
  // Overwrites without truncating, because a running camera keeps reading the open file.
  const replaceVideo = (video: Buffer) => writeFile(videoPath, video, { flag: 'r+' });

  return {
    launchArguments: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
    /** Holds `image` in front of the camera, whether or not the camera is running. */
    showImage: async (image: Buffer) => replaceVideo(encodeVideo(await renderLumaPlane(image))),
    removeImage: () => replaceVideo(emptyVideo),
  };
}
