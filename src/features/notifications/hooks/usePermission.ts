import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { type DeviceServices, useDeviceServices } from '@/shared/ports';

const HAS_ASKED_KEY = 'notifications/hasAskedPermission';

async function requestPermission({ keyValueStore, notifier }: DeviceServices) {
  await keyValueStore.setItem(HAS_ASKED_KEY, 'true');
  return notifier.requestPermission();
}

/** Asks once on this phone, when the first notification shows what the permission is for. */
export function useFirstPermissionRequest(hasNotification: boolean) {
  const services = useDeviceServices();
  const { mutate: requestOnce } = useMutation({
    async mutationFn() {
      if ((await services.keyValueStore.getItem(HAS_ASKED_KEY)) === null) {
        await requestPermission(services);
      }
    },
  });
  useEffect(() => {
    if (hasNotification) {
      requestOnce();
    }
  }, [hasNotification, requestOnce]);
}

/** Asks on mounting, and again on returning from the phone's settings. */
export function usePermission() {
  const services = useDeviceServices();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const { mutate: request, data: isGranted } = useMutation({
    mutationFn: () => requestPermission(services),
  });

  useEffect(() => request(), [request]);
  useEffect(() => {
    if (hasOpenedSettings) {
      return focusManager.subscribe(isFocused => {
        if (isFocused) {
          setHasOpenedSettings(false);
          request();
        }
      });
    }
  }, [hasOpenedSettings, request]);

  function openSettings() {
    setHasOpenedSettings(true);
    void Linking.openSettings();
  }

  return { isBlocked: isGranted === false, openSettings };
}
