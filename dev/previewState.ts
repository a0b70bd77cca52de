/**
 * State that the control panel and the fakes share. Each field is stored as JSON in localStorage
 * under `preview.<field>`, so that a test can preset or read it:
 *
 *     localStorage.setItem('preview.cameraPermission', '"denied"');
 *     JSON.parse(localStorage.getItem('preview.lastShare'));
 */
export type PreviewState = {
  isAirplaneModeOn: boolean;
  cameraPermission: 'granted' | 'denied' | 'blocked';
  /** The last value that the panel sent to the server. Presetting it does not change the server. */
  paymentOutcome: 'confirm' | 'fail';
  clipboardText: string | null;
  /** A file's `uri` is a blob URL, valid until the page reloads. */
  lastShare:
    | { type: 'text'; text: string }
    | { type: 'file'; uri: string; name: string; contentType: string }
    | null;
};

const DEFAULT_STATE: PreviewState = {
  isAirplaneModeOn: false,
  cameraPermission: 'granted',
  paymentOutcome: 'confirm',
  clipboardText: null,
  lastShare: null,
};

export function getPreviewState<Field extends keyof PreviewState>(
  field: Field,
): PreviewState[Field] {
  const json = localStorage.getItem(`preview.${field}`);
  return json === null
    ? DEFAULT_STATE[field]
    : (JSON.parse(json) as PreviewState[Field]);
}

export function setPreviewState<Field extends keyof PreviewState>(
  field: Field,
  value: PreviewState[Field],
) {
  localStorage.setItem(`preview.${field}`, JSON.stringify(value));
  // The browser sends `storage` to other documents only.
  window.dispatchEvent(new StorageEvent('storage'));
}

export function subscribeToPreviewState(listener: () => void) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
