import { Image, type ImageProps } from 'expo-image';

/** A user's picture. It stays out of the library's disk cache, where it would outlive signing out. */
export function Picture({ uri, ...props }: Omit<ImageProps, 'source'> & { uri: string }) {
  // eslint-disable-next-line react/forbid-elements -- Every other picture goes through this one.
  return <Image source={{ uri }} cachePolicy="none" contentFit="contain" {...props} />;
}
