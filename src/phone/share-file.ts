import { shareAsync } from 'expo-sharing';

export function shareFile(path: string, mimeType: string): Promise<void> {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return shareAsync(`file://${encodedPath}`, { mimeType });
}
