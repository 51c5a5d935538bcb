import { ACCOUNT_STATUSES, PROFILE_EDITING_STATUSES } from '@tutor/domain';
import { signedUrlResponseSchema, versionResponseSchema } from '../../http/response-schemas';
import { defineAccountRoute, defineWriteRoute, type Route } from '../../http/route';
import { sendMediaFile } from '../../http/send-media-file';
import { createSignedUrl } from '../../http/signed-urls';
import { updateProfessional } from './commands';
import { getPhotoKey, receivePhoto, replacePhoto } from './photo';
import { professionalSchema, updateProfileSchema } from './schemas';

const PHOTO_UPLOAD_PATH = '/v1/photo-uploads/:token';
const PHOTO_DOWNLOAD_PATH = '/v1/photo-downloads/:token';

export const professionalRoutes: Route[] = [
  defineAccountRoute({
    method: 'GET',
    path: '/v1/me',
    summary: 'Read the profile and account status',
    allowedStatuses: ACCOUNT_STATUSES,
    response: professionalSchema,
    handle: ({ account }) => account.professional,
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Edit the profile',
    allowedStatuses: PROFILE_EDITING_STATUSES,
    body: updateProfileSchema,
    run: (transaction, { body }) => updateProfessional(transaction, body),
  }),
  defineAccountRoute({
    method: 'POST',
    path: '/v1/me/photo/upload-url',
    summary: 'Create a signed URL that accepts a new profile photo',
    allowedStatuses: PROFILE_EDITING_STATUSES,
    response: signedUrlResponseSchema,
    handle: async ({ services, account }) => ({ url: await createSignedUrl(services, account, PHOTO_UPLOAD_PATH) }),
  }),
  defineAccountRoute({
    method: 'PUT',
    path: PHOTO_UPLOAD_PATH,
    summary: 'Replace the profile photo with the JPEG image in the body',
    allowedStatuses: PROFILE_EDITING_STATUSES,
    isSigned: true,
    response: versionResponseSchema,
    handle: ({ ctx, services, account }) => receivePhoto(ctx, services, account.professional.id),
  }),
  defineAccountRoute({
    method: 'POST',
    path: '/v1/me/photo/download-url',
    summary: 'Create a signed URL of the profile photo',
    allowedStatuses: PROFILE_EDITING_STATUSES,
    response: signedUrlResponseSchema,
    handle: async ({ services, account }) => ({ url: await createSignedUrl(services, account, PHOTO_DOWNLOAD_PATH) }),
  }),
  defineAccountRoute({
    method: 'GET',
    path: PHOTO_DOWNLOAD_PATH,
    summary: 'Download the profile photo',
    allowedStatuses: PROFILE_EDITING_STATUSES,
    isSigned: true,
    handle: ({ ctx, services, account }) =>
      sendMediaFile(ctx, {
        mediaDirectory: services.config.mediaDirectory,
        storageKey: getPhotoKey(account.professional),
        contentType: 'image/jpeg',
      }),
  }),
  defineAccountRoute({
    method: 'DELETE',
    path: '/v1/me/photo',
    summary: 'Remove the profile photo',
    allowedStatuses: PROFILE_EDITING_STATUSES,
    response: versionResponseSchema,
    handle: ({ services, account }) => replacePhoto(services, account.professional.id, null),
  }),
];
