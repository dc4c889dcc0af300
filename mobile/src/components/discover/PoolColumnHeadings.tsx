import AppText from '../common/AppText';
import PoolColumns from './PoolColumns';

function renderHeading(text: string) {
  return (
    <AppText aria-hidden variant="micro" color="textTertiary">
      {text}
    </AppText>
  );
}

/** Hidden from VoiceOver, because each row's label names its own figures. */
export default function PoolColumnHeadings() {
  return (
    <PoolColumns
      identity={renderHeading('Pool')}
      figures={renderHeading('TVL / 24h volume')}
      apr={renderHeading('Fee APR')}
    />
  );
}
