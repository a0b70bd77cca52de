import { setPreviewState } from '../previewState';
import { RadioGroup } from './RadioGroup';
import { usePreviewState } from './usePreviewState';

export function DeviceSettings() {
  const isAirplaneModeOn = usePreviewState('isAirplaneModeOn');
  const cameraPermission = usePreviewState('cameraPermission');

  return (
    <section>
      <h2>Phone</h2>
      <label>
        <input
          type="checkbox"
          checked={isAirplaneModeOn}
          onChange={event =>
            setPreviewState('isAirplaneModeOn', event.target.checked)
          }
        />
        Airplane mode
      </label>
      <RadioGroup
        label="Camera permission"
        options={['granted', 'denied', 'blocked']}
        value={cameraPermission}
        onChange={option => setPreviewState('cameraPermission', option)}
      />
    </section>
  );
}
