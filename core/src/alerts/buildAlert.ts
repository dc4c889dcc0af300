import {
  getRangeView,
  getSafePairName,
  getWalletName,
  UNKNOWN_VALUE,
  type RangeView,
} from '../display';
import type { AlertKind, Position, Wallet } from '../documents';
import { DEX_NAMES, NETWORKS } from '../networks';
import { isStale } from '../positions';

export type AlertSubject = { position: Position; wallet: Wallet };

export type Alert = {
  id: string;
  kind: AlertKind;
  positionId: string;
  pairName: string;
  title: string;
  body: string;
};

export const ALERT_PHRASES: Record<AlertKind, string> = {
  out_of_range: 'out of range',
  near_edge: 'near the edge',
  back_in_range: 'back in range',
};

function describeSide(kind: AlertKind, view: RangeView): string {
  if (kind === 'near_edge') {
    return `near the ${view.nearestEdge === 'max' ? 'top' : 'bottom'} of`;
  }
  return view.edgeDistanceRatio === 0 ? `just ${view.side}` : view.side;
}

function describePrice(
  kind: AlertKind,
  position: Position,
  now: number,
): string {
  const view = getRangeView(position);
  const hasPrices = view.price !== UNKNOWN_VALUE;
  // An alert that was held is sent long after its position was read.
  const isPriceCurrent =
    position.priceReliable && !isStale(position.updatedAt, now);
  const price = hasPrices && isPriceCurrent ? view.price : 'The price';
  const range =
    hasPrices && !view.isFullRange ? `${view.min}–${view.max} range` : 'range';
  return `${price} is ${describeSide(kind, view)} your ${range}.`;
}

function describeLocation({ position, wallet }: AlertSubject): string {
  const dexName = DEX_NAMES[position.dex];
  const networkName = NETWORKS[position.network].name;
  return `${dexName} on ${networkName}, wallet ${getWalletName(wallet)}.`;
}

export function buildAlert(
  id: string,
  kind: AlertKind,
  subject: AlertSubject,
  now: number,
): Alert {
  const pairName = getSafePairName(subject.position);
  return {
    id,
    kind,
    positionId: subject.position.id,
    pairName,
    title: `${pairName} is ${ALERT_PHRASES[kind]}`,
    body: `${describePrice(kind, subject.position, now)} ${describeLocation(subject)}`,
  };
}
