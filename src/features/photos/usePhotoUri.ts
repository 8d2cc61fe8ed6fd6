import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {readResponse} from '../../api/readResponse';
import {readDataUrl} from '../../utils/readDataUrl';
import {useWorkspace} from '../workspace/useWorkspace';

type PhotoSize = 'full' | 'thumbnail';

/** Loads a photo from this phone if it was taken here, and from the server otherwise. */
export const usePhotoUri = (
  key: string,
  size: PhotoSize,
): UseQueryResult<string> => {
  const {services, journal, transferApi} = useWorkspace();
  return useQuery({
    queryKey: ['photo', key, size],
    staleTime: Infinity,
    // A full image is released as soon as it leaves the screen.
    ...(size === 'full' && {gcTime: 0}),
    async queryFn() {
      const path = journal.getPhotoPath(key);
      if (await services.files.hasFile(path)) {
        return services.files.getImageUri(path);
      }
      return readDataUrl(
        await readResponse(
          transferApi.GET('/media/{key}', {
            params: {path: {key}, query: {size}},
            parseAs: 'blob',
          }),
        ),
      );
    },
  });
};
