const query = new URLSearchParams(window.location.search);

export const apiUrl =
  query.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

/** `?deny=camera,location` plays a user who refuses those permissions. */
export function isAllowed(
  permission: 'camera' | 'location' | 'microphone' | 'notifications',
): boolean {
  return !query.get('deny')?.includes(permission);
}
