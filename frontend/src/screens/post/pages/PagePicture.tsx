import { useQuery } from '@tanstack/react-query';
import { Image, View, type ImageStyle, type StyleProp } from 'react-native';
import { BlobImage } from '../../../shared/components/BlobImage';
import { ON_DEVICE } from '../../../shared/hooks/useDeviceValue';
import { useSession } from '../../../shared/hooks/useSession';
import type { DraftPage } from '../drafts/draft';

interface Props {
  page: DraftPage;
  style: StyleProp<ImageStyle>;
}

export function PagePicture({ page: { picked, files }, style }: Props) {
  return picked ? (
    <KeptImage path={picked.previewPath} style={style} />
  ) : (
    <BlobImage blobPath={files.blobPath} resizeMode="contain" resizeMethod="resize" style={style} />
  );
}

function KeptImage({ path, style }: Pick<Props, 'style'> & { path: string }) {
  const { localFiles } = useSession();
  const { data: uri } = useQuery({
    ...ON_DEVICE,
    queryKey: ['keptFile', path],
    queryFn: () => localFiles.uriOfKept(path),
    staleTime: 'static',
  });
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" style={style} />
  ) : (
    <View style={style} />
  );
}
