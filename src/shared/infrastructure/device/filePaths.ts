import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

const FILE_SCHEME = 'file://';

// iOS moves the app's container on an update, so a stored absolute path stops working. React
// Native's <Image> expands `~` to the current container.
const IOS_DOCUMENTS_PREFIX = '~/Documents';

export function convertPathToUri(path: string) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns a URI for a path in the document directory that stays valid across app updates. */
export function convertPathToPersistentUri(path: string) {
  return Platform.OS === 'ios'
    ? path.replace(DocumentDirectoryPath, IOS_DOCUMENTS_PREFIX)
    : convertPathToUri(path);
}

/** Expands a URI from `convertPathToPersistentUri` to a `file://` URI. Any other URI is unchanged. */
export function resolveUri(uri: string) {
  return uri.startsWith(IOS_DOCUMENTS_PREFIX)
    ? convertPathToUri(uri.replace(IOS_DOCUMENTS_PREFIX, DocumentDirectoryPath))
    : uri;
}

/** react-native-fs strips `file://` itself, but does not percent-decode the path. */
export function convertUriToPath(uri: string) {
  return decodeURIComponent(resolveUri(uri).replace(FILE_SCHEME, ''));
}

/** Returns the extension of a path or URL with its dot, or an empty string. */
export function getExtension(pathOrUrl: string) {
  return /^[^?#]*(\.\w{1,5})(?:[?#]|$)/.exec(pathOrUrl)?.[1] ?? '';
}
