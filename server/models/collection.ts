import {
  getFirestore,
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { App } from 'firebase-admin/app';
import { z } from 'zod';

export type Database = Firestore;
export type { Transaction };

export interface Collection<T> {
  name: string;
  /** Returns a reference whose documents are validated by the collection's schema on read. */
  getReference(database: Database): CollectionReference<T>;
  getDocumentReference(database: Database, documentId: string): DocumentReference<T>;
  /** Returns undefined when the document does not exist. */
  find(database: Database, documentId: string, transaction?: Transaction): Promise<T | undefined>;
  /** Returns the documents whose `field` equals `value`. */
  findAllBy(
    database: Database,
    field: keyof T & string,
    value: string,
    transaction?: Transaction,
  ): Promise<T[]>;
}

/** The field of a Firestore TTL policy, which requires a timestamp value and not a number. */
export const deleteAtSchema = z.union([z.date(), z.instanceof(Timestamp)]);

export function openDatabase(app: App): Database {
  const database = getFirestore(app);
  database.settings({ ignoreUndefinedProperties: true });
  return database;
}

export async function readQuery<T>(query: Query<T>, transaction?: Transaction): Promise<T[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

export function defineCollection<T extends object>(
  name: string,
  schema: z.ZodType<T>,
): Collection<T> {
  const getReference = (database: Database): CollectionReference<T> =>
    database.collection(name).withConverter<T>({
      toFirestore: (data: object) => data,
      fromFirestore: (snapshot) => schema.parse(snapshot.data()),
    });
  const getDocumentReference = (database: Database, documentId: string): DocumentReference<T> =>
    getReference(database).doc(documentId);

  return {
    name,
    getReference,
    getDocumentReference,
    async find(database, documentId, transaction) {
      const reference = getDocumentReference(database, documentId);
      const snapshot = await (transaction ? transaction.get(reference) : reference.get());
      return snapshot.data();
    },
    findAllBy: (database, field, value, transaction) =>
      readQuery(getReference(database).where(field, '==', value), transaction),
  };
}
