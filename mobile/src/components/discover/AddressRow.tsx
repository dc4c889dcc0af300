import {
  isSingletonPoolId,
  NATIVE_TOKEN_ADDRESS,
  shortenAddress,
  type Hex,
} from '@rangebell/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useCopyText } from '../../hooks/common/useCopyText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

type Props = { title: string; address: Hex };

/** A pool id has no checksum. */
function formatAddress(address: Hex): string {
  const text = shortenAddress(address);
  return isSingletonPoolId(address) ? text.toLowerCase() : text;
}

/** Copies address when pressed. */
export default function AddressRow({ title, address }: Props) {
  const { copyText, isCopied } = useCopyText();
  if (address === NATIVE_TOKEN_ADDRESS) {
    return <ListRow title={title} value="Native coin" />;
  }
  return (
    <ListRow
      title={title}
      onPress={() => copyText(address)}
      trailing={
        <>
          <AppText variant="tab" color="textSecondary" monospace>
            {isCopied ? 'Copied' : formatAddress(address)}
          </AppText>
          {isCopied ? (
            <Icon icon={Check} color="success" />
          ) : (
            <Icon icon={Copy} />
          )}
        </>
      }
    />
  );
}
