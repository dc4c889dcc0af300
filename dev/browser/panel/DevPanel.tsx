import { useRef } from 'react';
import type { DemoData } from '../../stack/devApiTypes';
import { JOB_NAMES, runJob } from '../../stack/jobs';
import WidgetPreviews from '../widgets/WidgetPreviews';
import ActionButton from './ActionButton';
import DemoWalletList from './DemoWalletList';
import PriceControls from './PriceControls';
import PushList from './PushList';

type Props = { demoData: DemoData };

export default function DevPanel({ demoData }: Props) {
  const phoneRef = useRef<HTMLIFrameElement>(null);

  function dispatchToApp(type: keyof WindowEventMap, detail: unknown) {
    phoneRef.current?.contentWindow?.dispatchEvent(
      new CustomEvent(type, { detail }),
    );
  }

  return (
    <div className="dev-page">
      <iframe ref={phoneRef} title="Rangebell" src={window.location.href} />
      <aside className="dev-panel">
        <h2>Demo wallets</h2>
        <DemoWalletList wallets={demoData.wallets} />
        <h2>Move a price</h2>
        <PriceControls pools={demoData.pools} />
        <h2>Run a job</h2>
        <div className="controls">
          {JOB_NAMES.map(name => (
            <ActionButton key={name} title={name} action={() => runJob(name)} />
          ))}
        </div>
        <h2>Pushes</h2>
        <PushList
          onTap={({ title, body, link = null }) =>
            dispatchToApp('rangebell:push-tap', { title, body, link })
          }
        />
      </aside>
      <WidgetPreviews
        onOpenLink={link => dispatchToApp('rangebell:link', link)}
      />
    </div>
  );
}
