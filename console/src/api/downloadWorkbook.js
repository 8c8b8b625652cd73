import { ApiError } from '@ashore/common/api/ApiError.js';

const downloadTimeoutMs = 300_000;

/** Saves the workbook at `path` as `fileName`. A plain link could not send the bearer token. */
export async function downloadWorkbook(client, path, params, fileName) {
  const { status, data } = await client.get(path, {
    params,
    responseType: 'blob',
    timeout: downloadTimeoutMs,
    // The body of this refusal is a Blob too, in which the client would not find the error code.
    validateStatus: (status) => status === 200 || status === 413,
  });
  if (status === 413) throw new ApiError({ status, ...JSON.parse(await data.text()) });

  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
