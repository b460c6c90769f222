import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { useSession } from '@/api/use-session';
import { useServices } from '@/services/services';

import type { TicketPhoto } from '../lib/ticket-photos';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit'> {
  photo: TicketPhoto;
  size: 'full' | 'thumbnail';
}

/** Fills its parent, whose own content shows until the image has loaded. */
export function PhotoImage({ photo, size, contentFit }: PhotoImageProps) {
  const { apiUrl } = useServices();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const isRemote = 'url' in photo;
  const uri = isRemote ? `${apiUrl}${photo.url}?size=${size}` : photo.uri;
  const source = useMemo(
    () => (isRemote ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri }),
    [isRemote, uri, token],
  );

  return (
    <Image
      // A new key loads a failed image again when the connection returns.
      key={String(hasFailed && isOnline)}
      source={source}
      contentFit={contentFit}
      accessibilityLabel="Ticket photo"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
