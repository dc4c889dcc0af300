import { updateUser } from '../../api/user';
import { useAccountMutation } from '../common/useAccountMutation';

export function useUpdateUser() {
  return useAccountMutation({ mutationFn: updateUser });
}
