import * as Notifications from 'expo-notifications';

const CHANNEL = 'new-works';

export async function isPermitted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askPermission(channelName: string): Promise<boolean> {
  // Android 13 shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function raise(title: string, district: string): Promise<void> {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.scheduleNotificationAsync({
    content: {title, data: {district}},
    trigger: {channelId: CHANNEL},
  });
}

export function onTap(handler: (district: unknown) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data?.district);
  }
  // A tap that started the app came before anyone listened.
  handle(Notifications.getLastNotificationResponse());
  const listener =
    Notifications.addNotificationResponseReceivedListener(handle);
  return () => listener.remove();
}
