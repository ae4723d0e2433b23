import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

/** The version of every stored record. docs/architecture.md describes the format. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'rightaway/';

export const QUERY_CACHE_KEY = `${KEY_PREFIX}query-cache`;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** Resolves to null if the record `name` is absent, and rejects if it is unreadable. */
export async function readRecord<Data>(
  name: string,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const text = await AsyncStorage.getItem(KEY_PREFIX + name);
  return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}

export async function listRecordNames(namePrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX + namePrefix))
    .map((key) => key.slice(KEY_PREFIX.length));
}

export async function writeRecords(dataByName: Record<string, unknown>): Promise<void> {
  const entries = Object.entries(dataByName).map(([name, data]): [string, string] => [
    KEY_PREFIX + name,
    JSON.stringify({ version: FORMAT_VERSION, data }),
  ]);
  try {
    await AsyncStorage.multiSet(entries);
  } catch {
    // Storage may be full. The query cache can be fetched again, and user data cannot.
    await AsyncStorage.removeItem(QUERY_CACHE_KEY);
    await AsyncStorage.multiSet(entries);
  }
}

export function deleteRecord(name: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + name);
}

/** Copies the raw text of the record `name` to a key that nothing else writes. */
export async function backUpRecord(name: string): Promise<void> {
  const text = await AsyncStorage.getItem(KEY_PREFIX + name);
  if (text === null) return;
  await AsyncStorage.setItem(`${KEY_PREFIX}unreadable/${name}/${Date.now()}`, text);
}
