import { CV_MIME_TYPES, MAX_CV_FILE_BYTES } from '@kerteriz/shared/cv-files';
import type { AxiosRequestConfig } from 'axios';
import { useEffect, useRef, useState } from 'react';
import { RequestError, type ApiClient } from '../../services/api/apiClient';
import { useOnlineAction, type ActionStatus } from '../../services/api/useOnlineAction';
import type { LocalFile } from '../../services/device/files';
import { useServices } from '../../services/services';
import { importCv, type ImportedCv } from './queries';

// An old .doc can be picked, so that its owner learns how to convert it.
const PICKER_MIME_TYPES = [...Object.values(CV_MIME_TYPES), 'application/msword'];
// 5 MB on a weak mobile connection takes longer than the default request timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

export interface CvUpload extends ActionStatus {
  file: LocalFile | null;
  /** The sent part of the file, from 0 to 1. */
  sentFraction: number;
  pickAndUpload: () => Promise<void>;
  cancelUpload: () => void;
}

export function useCvUpload(onImported: (cv: ImportedCv) => void): CvUpload {
  const { files } = useServices();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [sentFraction, setSentFraction] = useState(0);
  const abortController = useRef<AbortController>(null);

  const sendFile = async (api: ApiClient, pickedFile: LocalFile, config: AxiosRequestConfig): Promise<ImportedCv> => {
    if ((pickedFile.byteCount ?? 0) > MAX_CV_FILE_BYTES) throw new RequestError('payload_too_large');
    setSentFraction(0);
    return importCv(api, await files.createUploadBody(pickedFile), {
      ...config,
      headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal: abortController.current?.signal,
      onUploadProgress: (event) => setSentFraction(event.progress ?? 0),
    });
  };
  const action = useOnlineAction(sendFile, onImported);

  // The picker's copy stays for a retry, until another file replaces it or the screen closes.
  useEffect(() => {
    if (!file) return;
    return () => void files.deleteFile(file);
  }, [file, files]);
  useEffect(() => () => abortController.current?.abort(), []);

  const pickAndUpload = async (): Promise<void> => {
    const pickedFile = await files.pickDocument(PICKER_MIME_TYPES);
    if (!pickedFile) return;
    setFile(pickedFile);
    abortController.current = new AbortController();
    action.run(pickedFile);
  };
  return { ...action, file, sentFraction, pickAndUpload, cancelUpload: () => abortController.current?.abort() };
}
