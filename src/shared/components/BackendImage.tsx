import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSession } from '@shared/session/SessionContext';

/** Covers its parent with the image that the backend serves at `path`. */
export function BackendImage({ path, radius }: { path: string; radius: number }): ReactElement {
  const { apiUrl } = useSession();
  return (
    <Image
      source={{ uri: apiUrl + path }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
