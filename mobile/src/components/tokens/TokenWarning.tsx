import {
  hasUnverifiedToken,
  isHiddenPosition,
  type PoolTokens,
} from '@rangebell/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Banner from '../common/Banner';

type Props = { pool: PoolTokens };

export default function TokenWarning({ pool }: Props) {
  if (isHiddenPosition(pool)) {
    return (
      <Banner
        icon={ShieldAlert}
        message="Hidden as a likely scam. Don't visit the web address in its name."
      />
    );
  }
  if (hasUnverifiedToken(pool)) {
    return (
      <Banner
        icon={ShieldAlert}
        message="Unverified: a token here is named like a well-known one but has a different address."
      />
    );
  }
  return null;
}
