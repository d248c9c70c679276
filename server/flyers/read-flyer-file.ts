import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { FILE_FORMATS, type FileFormat } from '@sparegryde/domain/api/operator';
import { FlyerSourceError, type FlyerContent } from './flyer-row';
import { readSavedLidlFeed } from './sources/lidl-feed';
import { readOfferFeed } from './sources/offer-feed';
import { readSavedRemaFeed } from './sources/rema-feed';
import { assertFileSize, parseJson } from './tables/table';

const TEXT_EXTENSIONS = ['', 'tsv', 'txt'];

export function getFileFormat(filePath: string): FileFormat {
  const extension = extname(filePath).slice(1).toLowerCase();
  const format = FILE_FORMATS.find((name) => name === extension);
  if (!format && !TEXT_EXTENSIONS.includes(extension)) {
    throw new FlyerSourceError(
      `The extension .${extension} is not supported. Save the file as .csv, .xlsx or .json.`,
    );
  }
  return format ?? 'csv';
}

/** Reads a file, and refuses one above the size limit before loading it. */
export async function readFileWithinLimit(filePath: string): Promise<Buffer> {
  try {
    assertFileSize((await stat(filePath)).size);
    return await readFile(filePath);
  } catch (error) {
    if (error instanceof FlyerSourceError) {
      throw error;
    }
    throw new FlyerSourceError(`Cannot read ${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Reads an offer feed, or a saved response of REMA 1000's or Lidl's own feed. */
export async function readFlyerBytes(bytes: Uint8Array, format: FileFormat): Promise<FlyerContent> {
  assertFileSize(bytes.byteLength);
  const json = format === 'json' ? parseJson(bytes) : undefined;
  return readSavedRemaFeed(json) ?? readSavedLidlFeed(json) ?? readOfferFeed(bytes, format);
}

/** Takes the format from the file's extension. */
export async function readFlyerFile(filePath: string): Promise<FlyerContent> {
  return readFlyerBytes(await readFileWithinLimit(filePath), getFileFormat(filePath));
}
