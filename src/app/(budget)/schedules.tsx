export { ScheduleListScreen as default } from '../../features/schedules/schedule-list-screen';
