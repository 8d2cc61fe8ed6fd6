import {readResponse} from '../../api/readResponse';
import type {paths} from '../../api/schema';
import {useAppSelector} from '../../store/hooks';
import {selectBusiness} from '../records/cacheSelectors';
import {useOnlineCommand} from '../sync/useOnlineCommand';

export type BusinessPatch = NonNullable<
  paths['/businesses/{id}']['patch']['requestBody']
>['content']['application/json'];

/** Online only. */
export const useBusinessPatch = (): ((
  patch: BusinessPatch,
) => Promise<unknown>) => {
  const {id} = useAppSelector(selectBusiness);
  return useOnlineCommand((api, body: BusinessPatch) =>
    readResponse(api.PATCH('/businesses/{id}', {params: {path: {id}}, body})),
  ).mutateAsync;
};
