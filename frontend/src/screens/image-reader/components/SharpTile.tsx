import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlobImage } from '../../../shared/components/BlobImage';
import { Backing } from '../../../shared/components/reader/Backing';
import type { Tile } from '../ImageReaderTransform';

interface Props {
  tile: Tile;
  width: number;
}

/** A full-size file over a zoomed page. Until it is here, or if it fails, the page shows through. */
export function SharpTile({ tile: { slice, top, height }, width }: Props) {
  const [isLoaded, setIsLoaded] = useState(false);
  // iOS decodes an image for the size of its layout, so it is laid out whole and drawn smaller.
  const whole = {
    width: slice.width,
    height: slice.height,
    transform: [{ scaleX: width / slice.width }, { scaleY: height / slice.height }],
  };
  return (
    <View aria-hidden style={[styles.tile, { top, width, height }]}>
      {isLoaded && <Backing />}
      <BlobImage
        blobPath={slice.blobPath}
        resizeMethod="none"
        onLoad={() => setIsLoaded(true)}
        style={[styles.image, whole]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  image: { transformOrigin: 'left top' },
});
