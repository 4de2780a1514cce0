import type { SubOrderStatus } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const MARKER_SIZE = 18;
const MARKER_ICON_SIZE = 12;
const CURRENT_RING_WIDTH = 6;
const ROUTE: SubOrderStatus[] = ['placed', 'accepted', 'shipped', 'in_transit', 'delivered'];

type TrackingEvent = Schema<'TrackingEvent'>;
type StepState = 'done' | 'current' | 'upcoming' | 'ended';
type Step = Partial<TrackingEvent> & { status: SubOrderStatus; state: StepState };

function getLatestState(status: SubOrderStatus): StepState {
  if (status === 'delivered') return 'done';
  return ROUTE.includes(status) ? 'current' : 'ended';
}

/** Returns a step for each event, then one for each status that is still to come. */
function createSteps(events: TrackingEvent[]): Step[] {
  const steps = events.map((event, index): Step => ({
    ...event,
    state: index === events.length - 1 ? getLatestState(event.status) : 'done',
  }));
  const latestStep = steps.at(-1);
  if (latestStep?.state !== 'current') return steps;
  const upcomingStatuses = ROUTE.slice(ROUTE.indexOf(latestStep.status) + 1);
  return [...steps, ...upcomingStatuses.map((status): Step => ({ status, state: 'upcoming' }))];
}

/** The part of the vertical line that leads to `step`. Without a step it only takes up its space. */
function RailSegment({ step }: { step: Step | undefined }): ReactElement {
  return <View style={[styles.segment, step && (step.at ? styles.travelledSegment : styles.upcomingSegment)]} />;
}

interface StepRowProps {
  step: Step;
  isFirst: boolean;
  nextStep: Step | undefined;
}

/** The marker sits between two segments, which keeps it centred on the label at any font scale. */
function StepRow({ step, isFirst, nextStep }: StepRowProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useFormatters();
  const { status, state, note, at } = step;
  const label = t(`timeline.${status}`);
  const time = at ? formatDateTime(at) : undefined;

  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, time ?? t('timeline.upcoming'), note].filter(Boolean).join(', ')}
    >
      <View style={styles.row}>
        <View style={styles.rail}>
          <RailSegment step={isFirst ? undefined : step} />
          <View style={[styles.marker, styles[state]]}>
            {state === 'done' && <Icon name="checkmark" color="textInverse" size={MARKER_ICON_SIZE} />}
            {state === 'ended' && <Icon name="close" color="textInverse" size={MARKER_ICON_SIZE} />}
          </View>
          <RailSegment step={nextStep} />
        </View>
        <View style={styles.titleRow}>
          <AppText variant="bodyMedium" color={at ? 'text' : 'textSecondary'}>
            {label}
          </AppText>
          {time ? (
            <AppText variant="small" color="textSecondary">
              {time}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <RailSegment step={nextStep} />
        </View>
        <View style={[styles.note, nextStep && styles.spaced]}>
          {note ? (
            <AppText variant="small" color="textSecondary">
              {note}
            </AppText>
          ) : null}
        </View>
      </View>
    </View>
  );
}

export function TrackingTimeline({ events }: { events: TrackingEvent[] }): ReactElement {
  const { t } = useTranslation('orders');
  const steps = createSteps(events);
  return (
    <View role="list" aria-label={t('timeline.label')}>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} isFirst={index === 0} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: MARKER_SIZE, alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: CURRENT_RING_WIDTH, borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.infoFill}` },
  upcoming: { borderWidth: sizes.borderSelected, borderColor: colors.inputBorder },
  ended: { backgroundColor: colors.danger },
  segment: { flex: 1, width: sizes.borderSelected },
  travelledSegment: { backgroundColor: colors.primary },
  upcomingSegment: { backgroundColor: colors.hairline },
  note: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
