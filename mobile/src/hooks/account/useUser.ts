import { listenToUser } from '../../api/user';
import { useLiveQuery } from '../common/useLiveQuery';

export const USER_QUERY_KEY = ['user'];

export function useUser() {
  return useLiveQuery({ queryKey: USER_QUERY_KEY, subscribe: listenToUser });
}
