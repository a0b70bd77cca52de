import type { Account } from '../support/Account';
import type { Phone } from '../support/Phone';

/** One state of one screen, for the screenshots and the accessibility test. */
export type Scene = {
  /** Starts with the feature's name. */
  name: string;
  /** A demo account, which the scene must not change; a function that creates one; or nobody. */
  account:
    'contractor' | 'client' | 'operator' | (() => Promise<Account>) | null;
  /** Steps from the home screen. They run in both languages, so take labels from `phone.t`. */
  open: (phone: Phone) => Promise<unknown>;
  /** The scene shows a skeleton, so nothing waits for its data. */
  isLoading?: boolean;
};
