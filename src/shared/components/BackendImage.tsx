import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSession } from '@shared/session/SessionContext';

interface BackendImageProps {
  path: string;
  radius: number;
  onLoad?: () => void;
}

/** Covers its parent with the image that the backend serves at `path`. */
export function BackendImage({ path, radius, onLoad }: BackendImageProps): ReactElement {
  const { apiUrl } = useSession();
  return (
    <Image
      source={{ uri: apiUrl + path }}
      onLoad={onLoad}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
