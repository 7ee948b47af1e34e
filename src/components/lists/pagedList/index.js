import { FlashList } from '@shopify/flash-list';
import { NO_SCROLL_ANCHORING } from '../../../constants/lists';
import { usePullToRefresh } from '../../../hooks/useRefresh';
import SkeletonList from '../../feedback/skeletonList';

const getItemId = (item) => item.id;

/**
 * The items of an infinite query. It loads the next page near its end, and refreshes on a pull.
 * @param {{ query: { hasNextPage: boolean, isFetching: boolean, isFetchingNextPage: boolean,
 *   fetchNextPage: () => unknown, refetch: () => Promise<unknown> } }
 *   & import('@shopify/flash-list').FlashListProps<{ id: string }>} props
 */
const PagedList = ({ query, ...listProps }) => (
  <FlashList
    keyExtractor={getItemId}
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
    onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    onEndReachedThreshold={1}
    {...usePullToRefresh(async () => !query.isUninitialized && query.refetch())}
    {...listProps}
  />
);

export default PagedList;
