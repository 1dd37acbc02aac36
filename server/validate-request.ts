import type { Request } from 'express';

import { parseRequestSchema, type ParseRequest } from '@/lib/reading/parse-request';

import { ApiError } from './api-error';

const MAX_INSTALL_ID_LENGTH = 128;
const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
/** The largest image in base64, plus 64 KiB for the other fields. */
export const MAX_BODY_BYTES = Math.ceil(MAX_IMAGE_BYTES / 3) * 4 + 64 * 1024;

export function getInstallId(request: Request): string {
  const installId = request.get('X-Install-Id');
  if (!installId || installId.length > MAX_INSTALL_ID_LENGTH)
    throw new ApiError(
      'invalid_request',
      `The X-Install-Id header must have 1 to ${MAX_INSTALL_ID_LENGTH} characters`,
    );
  return installId;
}

export function validateParseRequest(body: unknown): ParseRequest {
  if (body === undefined)
    throw new ApiError('invalid_request', 'Expected a body with Content-Type application/json');
  const { data, error } = parseRequestSchema.safeParse(body);
  if (error) {
    const messages = error.issues
      .slice(0, 5)
      .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
    throw new ApiError('invalid_request', messages.join('; '));
  }
  if (data.kind === 'photo' && Buffer.byteLength(data.imageBase64, 'base64') > MAX_IMAGE_BYTES)
    throw new ApiError('too_large', `imageBase64 must encode at most ${MAX_IMAGE_BYTES} bytes`);
  return data;
}
