const handlers = new Set<(district: unknown) => void>();

export async function isPermitted(): Promise<boolean> {
  return 'Notification' in window && Notification.permission === 'granted';
}

export async function askPermission(): Promise<boolean> {
  return (
    'Notification' in window &&
    (await Notification.requestPermission()) === 'granted'
  );
}

export async function raise(title: string, district: string): Promise<void> {
  new Notification(title).addEventListener('click', () => {
    window.focus();
    handlers.forEach(handler => handler(district));
  });
}

export function onTap(handler: (district: unknown) => void): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
