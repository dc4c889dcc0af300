import { groupBy, sumBy, upperFirst } from 'es-toolkit';
import { formatCount, formatInteger } from '../display';
import { ALERT_KINDS, type AlertKind } from '../documents';
import { ALERT_HISTORY_LINK, getPositionLink } from '../links';
import type { PushOptions } from '../ports';
import { ALERT_PHRASES, type Alert } from './buildAlert';

const MAX_SEPARATE_PUSHES = 3;
const MAX_PAIRS_PER_KIND = 3;

export type Push = { title: string; body: string; options: PushOptions };
export type AlertPush = Push & { alerts: Alert[] };

type AlertGroup = { kind: AlertKind; alerts: Alert[] };

function describeCount({ kind, alerts }: AlertGroup): string {
  return `${formatCount(alerts.length, 'position')} ${alerts.length === 1 ? 'is' : 'are'} ${ALERT_PHRASES[kind]}`;
}

/** "Out of range: WETH/USDC (2), cbBTC/USDC, ARB/WETH and 5 more." */
function describePairs({ kind, alerts }: AlertGroup): string {
  const pairs = Object.entries(groupBy(alerts, alert => alert.pairName))
    .slice(0, MAX_PAIRS_PER_KIND)
    .map(([name, pairAlerts]) => ({ name, count: pairAlerts.length }));
  const names = pairs.map(({ name, count }) =>
    count === 1 ? name : `${name} (${formatInteger(count)})`,
  );
  const otherCount = alerts.length - sumBy(pairs, pair => pair.count);
  const others = otherCount > 0 ? ` and ${formatInteger(otherCount)} more` : '';
  return `${upperFirst(ALERT_PHRASES[kind])}: ${names.join(', ')}${others}.`;
}

function buildSinglePush(alert: Alert): AlertPush {
  return {
    title: alert.title,
    body: alert.body,
    options: { link: getPositionLink(alert.positionId), collapseId: alert.id },
    alerts: [alert],
  };
}

/** One push per alert, or a single summary for more than MAX_SEPARATE_PUSHES alerts. */
export function buildPushes(alerts: Alert[]): AlertPush[] {
  const groups = ALERT_KINDS.map(kind => ({
    kind,
    alerts: alerts.filter(alert => alert.kind === kind),
  })).filter(group => group.alerts.length > 0);
  const [mostUrgentGroup] = groups;

  if (!mostUrgentGroup || alerts.length <= MAX_SEPARATE_PUSHES) {
    // The most urgent goes last: APNs keeps only one push for an offline phone.
    return groups.flatMap(group => group.alerts.map(buildSinglePush)).reverse();
  }
  return [
    {
      title: describeCount(mostUrgentGroup),
      body: groups.map(describePairs).join(' '),
      options: {
        link: ALERT_HISTORY_LINK,
        collapseId: mostUrgentGroup.alerts[0]?.id,
      },
      alerts,
    },
  ];
}
