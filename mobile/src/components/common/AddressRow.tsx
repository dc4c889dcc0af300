import {
  isSingletonPoolId,
  NATIVE_TOKEN_ADDRESS,
  shortenAddress,
  toChecksumAddress,
  type Hex,
} from '@rangebell/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useCopyText } from '../../hooks/common/useCopyText';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';

type Props = { title: string; subtitle?: string; address: Hex };

/** Copies address when pressed. */
export default function AddressRow({ title, subtitle, address }: Props) {
  const { copyText, isCopied } = useCopyText();
  // A pool id has no checksum.
  const isPoolId = isSingletonPoolId(address);
  const shortAddress = shortenAddress(address);

  if (address === NATIVE_TOKEN_ADDRESS) {
    return <ListRow title={title} value="Native coin" />;
  }
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityHint="Copies the address"
      onPress={() => copyText(isPoolId ? address : toChecksumAddress(address))}
      trailing={
        <>
          <AppText variant="tab" color="textSecondary" monospace>
            {isPoolId ? shortAddress.toLowerCase() : shortAddress}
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
