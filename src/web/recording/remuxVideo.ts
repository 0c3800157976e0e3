import {
  BufferSource,
  BufferTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

export interface RemuxedVideo {
  contents: Blob;
  durationMs: number;
}

function openInput(bytes: ArrayBuffer) {
  return new Input({ source: new BufferSource(bytes), formats: [MP4, WEBM] });
}

async function hasVideoFrame(input: Input) {
  const track = (await input.canRead()) ? await input.getPrimaryVideoTrack() : null;
  return track !== null && (await new EncodedPacketSink(track).getFirstPacket()) !== null;
}

/**
 * Copies the frames of a MediaRecorder stream, which has neither a duration nor a seek index, into
 * a complete file of the same container. Returns null when `bytes` hold no frame.
 */
export async function remuxVideo(bytes: ArrayBuffer): Promise<RemuxedVideo | null> {
  const input = openInput(bytes);
  if (!(await hasVideoFrame(input))) return null;

  const format =
    (await input.getFormat()) === WEBM ? new WebMOutputFormat() : new Mp4OutputFormat();
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target }),
    copy: { mode: 'forced', shiftTolerance: Infinity },
  });
  await conversion.execute();
  if (!target.buffer) throw new Error('The conversion finished without an output buffer.');

  return {
    contents: new Blob([target.buffer], { type: format.mimeType }),
    durationMs: Math.round((await openInput(target.buffer).computeDuration()) * 1000),
  };
}
