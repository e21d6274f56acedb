import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { fetchCourseItem } from '../../services/learn/catalogue';
import { fetchOrReadCache } from '../../services/learn/fetchOrReadCache';

/** Returns `fetchItem(itemId)`, which reads the media URLs that the item's preview leaves out. */
export function useFetchCourseItem() {
  const { firestore } = useServices().firebase;
  const queryClient = useQueryClient();

  return (itemId) =>
    fetchOrReadCache(queryClient, {
      queryKey: ['courseItem', itemId],
      queryFn: () => fetchCourseItem(firestore, itemId),
    });
}
