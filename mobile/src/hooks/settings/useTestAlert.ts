import { sendTestAlert } from '../../api/alerts';
import { UserFacingError } from '../../api/errors';
import { useAccountMutation } from '../common/useAccountMutation';

export function useTestAlert() {
  return useAccountMutation({
    async mutationFn(session) {
      const { acceptedDeviceCount } = await sendTestAlert(session);
      if (acceptedDeviceCount === 0) {
        throw new UserFacingError(
          "The test alert couldn't be delivered. Check that notifications are allowed.",
        );
      }
    },
  });
}
