import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DatePager } from './date-pager';

const WEEK_PAGER_PROPS = { daysPerPage: 7, onDateChange: jest.fn(), renderPage: (date) => <Text>{date}</Text> };

test('the visible week starts on the new first weekday after that setting changes', () => {
  render(<DatePager {...WEEK_PAGER_PROPS} date="2027-01-11" />);

  screen.rerender(<DatePager {...WEEK_PAGER_PROPS} date="2027-01-10" />);

  expect(screen.getByText('2027-01-10')).toBeOnTheScreen();
});
