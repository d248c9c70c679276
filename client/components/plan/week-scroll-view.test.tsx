import { listPlanDays } from '@sparegryde/domain/plan-days';
import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { buildPlan } from '../../testing/plan-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { Text } from '../ui/text';
import { WeekScrollView } from './week-scroll-view';

const HEADER_HEIGHT = 150;
const DAY_HEIGHT = 600;
const days = listPlanDays(buildPlan());

async function reportHeight(testId: string, height: number): Promise<void> {
  await fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { height } } });
}

/** Renders the week opened at Wednesday, and reports the heights that a phone would measure. */
async function renderMeasuredWeek(): Promise<jest.SpyInstance> {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  const scrollViewRef = createRef<ScrollViewInstance>();
  await renderScreen(() => (
    <WeekScrollView
      scrollViewRef={scrollViewRef}
      days={days}
      todayDate="2027-01-13"
      initialDay={2}
      header={<Text>header</Text>}
      sections={days.map(({ day }) => (
        <Text key={day}>section</Text>
      ))}
    />
  ));
  await reportHeight('week-list', 700);
  await reportHeight('week-header', HEADER_HEIGHT);
  await reportHeight('day-strip', 70);
  for (const { day } of days) await reportHeight(`day-${day}`, DAY_HEIGHT);
  return scrollTo;
}

test('WeekScrollView opens at initialDay', async () => {
  const scrollTo = await renderMeasuredWeek();

  expect(scrollTo.mock.calls).toEqual([[{ y: HEADER_HEIGHT + 2 * DAY_HEIGHT, animated: false }]]);
});

test('WeekScrollView scrolls to the day that is pressed in the strip', async () => {
  const scrollTo = await renderMeasuredWeek();

  await fireEvent.press(screen.getByLabelText('Sunday 17 January'));

  expect(scrollTo).toHaveBeenLastCalledWith({ y: HEADER_HEIGHT + 6 * DAY_HEIGHT, animated: true });
});

test('WeekScrollView selects the day at the scroll offset', async () => {
  await renderMeasuredWeek();

  await fireEvent.scroll(screen.getByTestId('week-list'), {
    nativeEvent: { contentOffset: { y: HEADER_HEIGHT + 3.5 * DAY_HEIGHT } },
  });

  expect(screen.getByLabelText('Thursday 14 January')).toBeSelected();
});
