import { usePreviewState } from './usePreviewState';

export function DeviceOutput() {
  const lastShare = usePreviewState('lastShare');
  const clipboardText = usePreviewState('clipboardText');

  return (
    <>
      <section>
        <h2>Share sheet</h2>
        {lastShare?.type === 'file' ? (
          <a href={lastShare.uri} download={lastShare.name}>
            Download {lastShare.name}
          </a>
        ) : (
          <p>{lastShare?.text ?? 'Nothing shared yet.'}</p>
        )}
      </section>
      <section>
        <h2>Clipboard</h2>
        <p>{clipboardText ?? 'Nothing copied yet.'}</p>
      </section>
    </>
  );
}
