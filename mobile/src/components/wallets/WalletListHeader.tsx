import { formatCount, formatWalletList, type Wallet } from '@rangebell/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useCopyText } from '../../hooks/common/useCopyText';
import SectionHeader from '../common/SectionHeader';
import TextButton from '../common/TextButton';

type Props = { wallets: Wallet[] };

export default function WalletListHeader({ wallets }: Props) {
  const { copyText, isCopied } = useCopyText();
  return (
    <SectionHeader title={formatCount(wallets.length, 'wallet')}>
      <TextButton
        title={isCopied ? 'Copied' : 'Copy wallet list'}
        icon={isCopied ? Check : Copy}
        onPress={() => copyText(formatWalletList(wallets))}
      />
    </SectionHeader>
  );
}
