import type { DemoData } from '../../stack/devApiTypes';
import ActionButton from './ActionButton';

type Props = { wallets: DemoData['wallets'] };

export default function DemoWalletList({ wallets }: Props) {
  return (
    <ul>
      {wallets.map(({ address, label, description }) => (
        <li key={address}>
          <div>
            <strong>{label}</strong> <code>{address}</code>
            <p>{description}</p>
          </div>
          <ActionButton
            title="Copy"
            action={() => navigator.clipboard.writeText(address)}
          />
        </li>
      ))}
    </ul>
  );
}
