import { saveFile } from '../device/savedFile';
import { MINUTE_MS } from '../rules/durations';
import { request } from '../session/request';
import { insist } from '../session/write';

/** @import { Thunk } from '../store' */

const DOWNLOAD_TIMEOUT_MS = 15 * MINUTE_MS;
const NOT_SAVED = { status: 422, message: 'The file could not be saved on this device.' };

/** @type {import('axios').AxiosResponseTransformer} A refusal is JSON, though we asked for bytes. */
const readRefusal = (bytes, headers) =>
  String(headers['content-type']).includes('json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;

/** @returns {Thunk<Promise<void>>} */
export const downloadMyData = () => async (dispatch) => {
  const bytes = await dispatch(
    request({
      url: '/me/export',
      responseType: 'arraybuffer',
      transformResponse: readRefusal,
      timeout: DOWNLOAD_TIMEOUT_MS,
    }),
  );
  await saveFile({ name: 'my-data.zip', mimeType: 'application/zip', bytes }).catch(() =>
    Promise.reject(NOT_SAVED),
  );
};

export const signOutOtherDevices = () => insist({ method: 'DELETE', url: '/me/sessions' });
