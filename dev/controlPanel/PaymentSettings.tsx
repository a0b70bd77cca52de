import { useState } from 'react';
import { setPreviewState, type PreviewState } from '../previewState';
import { RadioGroup } from './RadioGroup';
import { usePreviewState } from './usePreviewState';

export function PaymentSettings({ apiUrl }: { apiUrl: string }) {
  const paymentOutcome = usePreviewState('paymentOutcome');
  const [status, setStatus] = useState('');

  // Uses fetch, which airplane mode does not block.
  async function sendRequest(method: string, path: string, body: object) {
    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      setStatus(response.ok ? 'Done.' : `Refused: HTTP ${response.status}.`);
      return response.ok;
    } catch {
      setStatus(`The server at ${apiUrl} is unreachable.`);
      return false;
    }
  }

  async function changeOutcome(outcome: PreviewState['paymentOutcome']) {
    if (await sendRequest('PUT', '/dev/payment-outcome', { outcome })) {
      setPreviewState('paymentOutcome', outcome);
    }
  }

  return (
    <section>
      <h2>Bank</h2>
      <RadioGroup
        label="Payment outcome"
        options={['confirm', 'fail']}
        value={paymentOutcome}
        onChange={outcome => void changeOutcome(outcome)}
      />
      <button
        onClick={() => void sendRequest('POST', '/dev/returned-debits', {})}
      >
        Return the last debit
      </button>
      <output>{status}</output>
    </section>
  );
}
