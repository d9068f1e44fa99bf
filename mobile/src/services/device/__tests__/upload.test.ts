import { Networking } from 'react-native';
import { deviceFiles } from '../files';

// Jest omits React Native's network globals, and axios looks for XMLHttpRequest when it loads.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const { createApiClient } = jest.requireActual('../../api/apiClient');

const FILE = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'Özgeçmiş.pdf', mimeType: 'application/pdf' };

/** Returns what reaches the native networking module when `FILE` is uploaded. */
async function captureNativeUpload() {
  const api = createApiClient({ apiUrl: 'https://api.kerteriz.example', httpAdapter: 'xhr' });
  const uploadBody = await deviceFiles.createUploadBody(FILE);
  return new Promise((resolve, reject) => {
    jest
      .spyOn(Networking, 'sendRequest')
      .mockImplementation((_method, _trackingName, _url, headers, body) => resolve({ headers, body }));
    api.post('/cv-versions/import', uploadBody).catch(reject);
  });
}

it('sets no content type, because Android rejects a form body with any type but multipart', async () => {
  const { headers } = await captureNativeUpload();

  expect(Object.keys(headers)).toEqual(['accept']);
});

it('sends the file by URI with its media type and an ASCII file name', async () => {
  const { body } = await captureNativeUpload();

  expect(body.getParts()).toMatchObject([
    {
      uri: FILE.uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="%C3%96zge%C3%A7mi%C5%9F.pdf"',
        'content-type': 'application/pdf',
      },
    },
  ]);
});
