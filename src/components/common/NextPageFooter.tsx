import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {Button} from '../ui';

/** Ends a paged list. It shows the next page loading, and offers to load it after a failure. */
export const NextPageFooter: FC<{query: PagedQuery<unknown>}> = ({query}) => {
  const {t} = useTranslation();
  return query.hasNextPage ? (
    <Button
      variant="link"
      label={t('common.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.loadNextPage}
    />
  ) : null;
};
