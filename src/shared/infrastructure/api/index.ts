export { ApiError, getErrorMessage, isRefusal } from './ApiError';
export { api, buildPath, fetchAllPages, type Schemas } from './client';
export { prepareUpload, type Upload, uploadMedia } from './uploads';
