import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { FILE_FORMATS, type FileFormat } from '@sparegryde/domain/api/operator';
import { FlyerSourceError, type FlyerContent } from './flyer-row';
import { readOfferFeed } from './sources/offer-feed';
import { assertFileSize } from './tables/table';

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

/** Reads a file in the offer feed format, as CSV, XLSX or JSON according to its extension. */
export async function readFlyerFile(filePath: string): Promise<FlyerContent> {
  return readOfferFeed(await readFileWithinLimit(filePath), getFileFormat(filePath));
}
