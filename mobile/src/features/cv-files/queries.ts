import { CV_MIME_TYPES, getCvFileName, type CvFileFormat, type CvImportNotices } from '@kerteriz/shared/cv-files';
import type { CvVersion } from '@kerteriz/shared/cv-studio';
import type { AxiosRequestConfig } from 'axios';
import type { ApiClient } from '../../services/api/apiClient';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useServices } from '../../services/services';

export type ImportedCv = CvVersion & CvImportNotices;

export async function importCv(
  api: ApiClient,
  body: FormData | { text: string },
  config: AxiosRequestConfig,
): Promise<ImportedCv> {
  return (await api.post<ImportedCv>('/cv-versions/import', body, config)).data;
}

/** Downloads the version as a file and opens the share sheet. */
export function useCvExport(cvVersionId: string, onShared: () => void): OnlineAction<CvFileFormat, void> {
  const { files } = useServices();
  return useOnlineAction(async (api, format: CvFileFormat) => {
    const [version, file] = await Promise.all([
      api.get<CvVersion>(`/cv-versions/${cvVersionId}`),
      api.get<ArrayBuffer>(`/cv-versions/${cvVersionId}/file`, { params: { format }, responseType: 'arraybuffer' }),
    ]);
    const name = getCvFileName(version.data.lines, format);
    await files.shareFile({ name, mimeType: CV_MIME_TYPES[format], content: file.data });
  }, onShared);
}
