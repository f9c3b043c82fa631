import { LIMITS } from '@venue-booking/core';

import { PHOTO_TYPE, readPhoto } from '../services/images';
import { addPhoto, getPhoto, removePhoto } from '../services/photos';
import { route } from './route';

export const photoRoutes = [
  route('GET /photos/:id/card', {
    summary: 'A photo as a small square, for lists',
    access: 'public',
    produces: PHOTO_TYPE,
    handle: (context, { params }) => getPhoto(context, params.id, 'card'),
  }),
  route('GET /photos/:id/detail', {
    summary: "A photo in its own proportions, for the venue's page",
    access: 'public',
    produces: PHOTO_TYPE,
    handle: (context, { params }) => getPhoto(context, params.id, 'detail'),
  }),
  route('POST /business/photos', {
    summary: 'Add a JPEG, PNG or WebP photo',
    access: 'owner',
    status: 201,
    upload: { field: 'photo', maxBytes: LIMITS.photoBytes, prepare: readPhoto },
    handle: (context, { upload }) => addPhoto(context, upload),
  }),
  route('DELETE /business/photos/:id', {
    summary: 'Remove a photo',
    access: 'owner',
    status: 204,
    handle: (context, { params }) => removePhoto(context, params.id),
  }),
];
