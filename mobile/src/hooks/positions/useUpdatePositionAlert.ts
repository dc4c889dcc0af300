import { updatePositionAlert } from '../../api/positions';
import { useAccountMutation } from '../common/useAccountMutation';

export function useUpdatePositionAlert() {
  return useAccountMutation({ mutationFn: updatePositionAlert });
}
