import { STATUS_LABELS, type PositionStatus } from '@rangebell/core';
import type { Tone } from '../../theme';
import Badge from '../common/Badge';

type Props = { status: PositionStatus };

const TONE_BY_STATUS: Record<PositionStatus, Tone> = {
  in_range: 'success',
  out_of_range: 'danger',
  closed: 'neutral',
};

export default function StatusBadge({ status }: Props) {
  return <Badge label={STATUS_LABELS[status]} tone={TONE_BY_STATUS[status]} />;
}
