import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount?: number;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | ArrayBuffer;
}

export interface FileService {
  /** Opens the system picker. Returns a copy in the app's cache, or null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Returns a multipart body whose field `file` holds the file. */
  createUploadBody(file: LocalFile): Promise<FormData>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Moves a cache file to storage that the system does not clear. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  deleteFile(file: LocalFile): Promise<void>;
  /** Deletes every file that can hold the account's content. */
  deleteAllFiles(): Promise<void>;
}

const PERSISTED_DIRECTORY = 'account';
const SHARE_DIRECTORY = 'shared';
/** Where expo-document-picker and expo-audio (iOS, Android) write. */
const LIBRARY_CACHE_DIRECTORIES = ['DocumentPicker', 'ExpoAudio', 'Audio'];

function prepareFile(parent: Directory, directoryName: string, fileName: string): File {
  const directory = new Directory(parent, directoryName);
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(/[^\p{L}\p{N}._-]/gu, '_'));
}

/** A persisted file has a relative `uri`, because iOS moves the app's container on an update. */
function resolveFile({ uri }: LocalFile): File {
  return uri.startsWith(`${PERSISTED_DIRECTORY}/`) ? new File(Paths.document, uri) : new File(uri);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: FileService = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      byteCount: asset.size,
    };
  },
  async createUploadBody(file) {
    const body = new FormData();
    // React Native's XMLHttpRequest streams a part given as {uri, name, type}; the DOM types do not know that form.
    body.append('file', { uri: resolveFile(file).uri, name: file.name, type: file.mimeType } as unknown as Blob);
    return body;
  },
  async shareFile({ name, mimeType, content }) {
    const file = prepareFile(Paths.cache, SHARE_DIRECTORY, name);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async persistFile(file) {
    const destination = prepareFile(Paths.document, PERSISTED_DIRECTORY, file.name);
    await resolveFile(file).move(destination, { overwrite: true });
    return { ...file, uri: `${PERSISTED_DIRECTORY}/${destination.name}` };
  },
  async deleteFile(file) {
    deleteIfPresent(resolveFile(file));
  },
  async deleteAllFiles() {
    deleteIfPresent(new Directory(Paths.document, PERSISTED_DIRECTORY));
    for (const name of [SHARE_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES])
      deleteIfPresent(new Directory(Paths.cache, name));
  },
};
