import { deviceFiles, type FileService } from '@kerteriz/mobile/src/services/device/files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Sharing downloads the file. A persisted file is a data URL, which lives and dies with the draft that holds it. */
export const browserFiles: FileService = {
  pickDocument: deviceFiles.pickDocument,
  async createUploadBody({ uri, name }) {
    const body = new FormData();
    body.append('file', await readBlob(uri), name);
    return body;
  },
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  persistFile: async (file) => ({ ...file, uri: await readAsDataUrl(await readBlob(file.uri)) }),
  deleteFile: async ({ uri }) => URL.revokeObjectURL(uri),
  deleteAllFiles: async () => undefined,
};
