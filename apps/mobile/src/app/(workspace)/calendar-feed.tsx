export { CalendarFeedScreen as default } from '../../features/calendar-feed/calendar-feed-screen';
