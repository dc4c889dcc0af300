import { formatTime, type AlertEvent, type AlertKind } from '@rangebell/core';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import IconCircle from '../common/IconCircle';
import Touchable from '../common/Touchable';

type Props = { event: AlertEvent; onPress: (positionId: string) => void };

const KIND_ICONS: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  out_of_range: { icon: BellRing, tone: 'danger' },
  near_edge: { icon: TriangleAlert, tone: 'caution' },
  back_in_range: { icon: CircleCheck, tone: 'success' },
};

const REASONS: Record<
  NonNullable<AlertEvent['reason']>,
  { label: string; tone: Tone; explanation: string }
> = {
  alerts_off: {
    label: 'Muted',
    tone: 'neutral',
    explanation: 'Range alerts were off',
  },
  position_muted: {
    label: 'Muted',
    tone: 'neutral',
    explanation: 'Alerts were off for this position',
  },
  repeat_window: {
    label: 'Held',
    tone: 'caution',
    explanation: 'Within 30 minutes of the last alert',
  },
  no_device: {
    label: 'Failed',
    tone: 'danger',
    explanation: 'Notifications were not enabled',
  },
  send_failed: {
    label: 'Failed',
    tone: 'danger',
    explanation: "The push service didn't accept it",
  },
};

export default function AlertEventRow({ event, onPress }: Props) {
  const reason = event.reason && REASONS[event.reason];

  return (
    <Touchable onPress={() => onPress(event.positionId)} style={styles.row}>
      <IconCircle {...KIND_ICONS[event.kind]} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText weight="semibold" style={styles.wrappingText}>
            {event.title}
          </AppText>
          <AppText variant="micro" color="textTertiary">
            {formatTime(event.sentAt, Date.now())}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {event.body}
        </AppText>
        {reason && (
          <View style={styles.line}>
            <Badge label={reason.label} tone={reason.tone} />
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.wrappingText}
            >
              {reason.explanation}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingText: { flex: 1 },
});
