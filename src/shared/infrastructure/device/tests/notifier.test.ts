import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { notifier, registerBackgroundNotificationHandler } from '../notifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    requestPermission: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  EventType: { DISMISSED: 0, PRESS: 1 },
}));

const library = jest.mocked(notifee);
const data = { projectId: '7' };

function emitForegroundEvent(type: EventType, id: string) {
  library.onForegroundEvent.mock.lastCall?.[0]({
    type,
    detail: { notification: { id, data } },
  });
}

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.NOT_DETERMINED, false],
])(
  'maps authorization status %s to %s',
  async (authorizationStatus, expected) => {
    library.requestPermission.mockResolvedValue({
      authorizationStatus,
    } as NotificationSettings);
    expect(await notifier.requestPermission()).toBe(expected);
  },
);

it('shows a notification that opens the app on Android', async () => {
  await notifier.showNotification({
    id: '1',
    title: 'Paid',
    body: '€400',
    data,
  });
  expect(library.displayNotification.mock.lastCall?.[0]).toMatchObject({
    title: 'Paid',
    data,
    android: { channelId: 'activity', pressAction: { id: 'default' } },
  });
});

describe('subscribeToPresses', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  async function subscribeAfterLaunch(initialId: string | null) {
    library.getInitialNotification.mockResolvedValue(
      initialId
        ? {
            notification: { id: initialId, data },
            pressAction: { id: 'default' },
          }
        : null,
    );
    unsubscribe = notifier.subscribeToPresses(listener);
    await library.getInitialNotification.mock.results.at(-1)?.value;
  }

  beforeEach(() => {
    listener.mockClear();
    library.onForegroundEvent.mockReturnValue(jest.fn());
  });
  afterEach(() => unsubscribe());

  it('reports a press in the foreground', async () => {
    await subscribeAfterLaunch(null);
    emitForegroundEvent(EventType.PRESS, 'foreground');
    expect(listener).toHaveBeenCalledWith(data);
  });

  it('reports a press in the background', async () => {
    registerBackgroundNotificationHandler();
    await subscribeAfterLaunch(null);
    await library.onBackgroundEvent.mock.lastCall?.[0]({
      type: EventType.PRESS,
      detail: { notification: { id: 'background', data } },
    });
    expect(listener).toHaveBeenCalledWith(data);
  });

  it('reports the press that launched the app', async () => {
    await subscribeAfterLaunch('launch');
    expect(listener).toHaveBeenCalledWith(data);
  });

  it('reports a press once when it is delivered twice', async () => {
    await subscribeAfterLaunch('duplicate');
    emitForegroundEvent(EventType.PRESS, 'duplicate');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', async () => {
    await subscribeAfterLaunch(null);
    emitForegroundEvent(EventType.DISMISSED, 'dismissed');
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    await subscribeAfterLaunch(null);
    unsubscribe();
    emitForegroundEvent(EventType.PRESS, 'unsubscribed');
    expect(listener).not.toHaveBeenCalled();
  });
});
