import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSession } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import { showToast } from '@/shared/ui';

const INVITE_LINK_PATTERN = /^plomada:\/\/invite\/(\w+)/;

// The launch URL stays the same while the app runs, and this hook mounts again for each user.
let hasReadLaunchUrl = false;

/** Opens the invite screen for a `plomada://invite/CODE` link. */
export function useInviteLinks() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();

  const openLink = useEffectEvent((url: string | null) => {
    const code = url?.match(INVITE_LINK_PATTERN)?.[1];
    const role = session.state.getValue()?.user?.role ?? 'client';
    if (code && role === 'client') {
      navigation.push('InviteCode', { code });
    } else if (code) {
      showToast(t('auth.invite.needsClient'), { isError: true });
    }
  });

  useEffect(() => {
    if (!hasReadLaunchUrl) {
      hasReadLaunchUrl = true;
      void Linking.getInitialURL().then(url => openLink(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, []);
}
