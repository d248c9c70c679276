import { useScrollToTop } from '@react-navigation/native';
import type { PlanDay } from '@sparegryde/domain/plan-days';
import { SUNDAY_INDEX } from '@sparegryde/domain/week';
import findLast from 'lodash/findLast';
import sum from 'lodash/sum';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DayStrip } from './day-strip';

/** A day becomes active when its heading is this close to the day strip. */
const ACTIVATION_DISTANCE = 40;
const STRIP_CHILD_INDEX = 1;

type BlockName = 'viewport' | 'header' | 'strip' | number;
type BlockHeights = Partial<Record<BlockName, number>>;

interface WeekScrollViewProps extends Pick<ScrollViewProps, 'refreshControl'> {
  scrollViewRef: RefObject<ScrollViewInstance | null>;
  days: PlanDay[];
  todayDate: string;
  initialDay: number;
  header: ReactNode;
  /** The content of each day, by day index. */
  sections: ReactNode[];
}

/** Returns the scroll offset that puts `day` directly under the sticky day strip. */
function getDayOffset(heights: BlockHeights, day: number): number {
  // Monday is shown together with the header.
  if (day === 0) return 0;
  return sum([heights.header, ...Array.from({ length: day }, (_, index) => heights[index])]);
}

/** One scrolling list of the week, with a sticky day strip that jumps to and follows the days. */
export function WeekScrollView({
  scrollViewRef,
  days,
  todayDate,
  initialDay,
  header,
  sections,
  refreshControl,
}: WeekScrollViewProps): ReactElement {
  const hasOpenedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [heights, setHeights] = useState<BlockHeights>({});
  const [activeDay, setActiveDay] = useState(initialDay);
  useScrollToTop(scrollViewRef);

  const blockNames: BlockName[] = ['viewport', 'header', 'strip', ...days.map(({ day }) => day)];
  const isMeasured = blockNames.every((name) => heights[name] !== undefined);
  useEffect(() => {
    if (!isMeasured || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    scrollViewRef.current?.scrollTo({ y: getDayOffset(heights, initialDay), animated: false });
  }, [heights, initialDay, isMeasured, scrollViewRef]);

  function createMeasurer(name: BlockName): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => {
      // A hidden tab can report a height of 0, which says nothing about its content.
      if (layout.height > 0) setHeights((previous) => ({ ...previous, [name]: layout.height }));
    };
  }

  function jumpToDay(day: number): void {
    scrollViewRef.current?.scrollTo({ y: getDayOffset(heights, day), animated: !isMotionReduced });
  }

  function followScroll(offset: number): void {
    const visibleDay = findLast(
      days,
      ({ day }) => getDayOffset(heights, day) <= offset + ACTIVATION_DISTANCE,
    );
    setActiveDay(visibleDay?.day ?? 0);
  }

  // The last day fills the viewport, so that every day can scroll up to the strip.
  const lastDayStyle = { minHeight: Math.max(0, (heights.viewport ?? 0) - (heights.strip ?? 0)) };
  return (
    <ScrollView
      ref={scrollViewRef}
      testID="week-list"
      className="flex-1"
      stickyHeaderIndices={[STRIP_CHILD_INDEX]}
      refreshControl={refreshControl}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      onLayout={createMeasurer('viewport')}
    >
      <View testID="week-header" onLayout={createMeasurer('header')} className="gap-2 px-4 pb-3">
        {header}
      </View>
      <View testID="day-strip" onLayout={createMeasurer('strip')}>
        <DayStrip days={days} activeDay={activeDay} todayDate={todayDate} onSelect={jumpToDay} />
      </View>
      {days.map(({ day }) => (
        <View
          key={day}
          testID={`day-${day}`}
          onLayout={createMeasurer(day)}
          className="px-4"
          style={day === SUNDAY_INDEX ? lastDayStyle : undefined}
        >
          {sections[day]}
        </View>
      ))}
    </ScrollView>
  );
}
