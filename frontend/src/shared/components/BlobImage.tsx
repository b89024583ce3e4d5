import { Image, View, type ImageProps } from 'react-native';
import { useSession } from '../hooks/useSession';

interface Props extends Omit<ImageProps, 'source'> {
  blobPath: string;
}

/** An image from the media store. Without a store it keeps its place and its background. */
export function BlobImage({ blobPath, ...props }: Props) {
  const { mediaStore } = useSession();
  if (!mediaStore) {
    return <View style={props.style} />;
  }
  // The key keeps a recycled list cell from showing its last picture while the next one loads.
  return (
    <Image
      key={blobPath}
      fadeDuration={0}
      {...props}
      source={{ uri: mediaStore.getUrl(blobPath) }}
    />
  );
}
