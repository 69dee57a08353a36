import { formatDigits } from '../text/digits';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const BYTES_PER_GIGABYTE = 1024 * BYTES_PER_MEGABYTE;

export function formatDecimal(value: number): string {
  return formatDigits(value).replace('.', '٫');
}

/** Rounds up to a tenth, so that no file reads as empty. */
export function formatFileSize(sizeBytes: number): string {
  const [unitBytes, unitName] =
    sizeBytes < BYTES_PER_GIGABYTE ? [BYTES_PER_MEGABYTE, 'ميجابايت'] : [BYTES_PER_GIGABYTE, 'جيجابايت'];
  return `${formatDecimal(Math.ceil((sizeBytes * 10) / unitBytes) / 10)} ${unitName}`;
}

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const clockText = new Date(durationSec * 1000).toISOString().slice(11, 19);
  return formatDigits(clockText.replace(/^(00:)?0?/, ''));
}
