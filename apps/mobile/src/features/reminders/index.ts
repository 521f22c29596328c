export { DueNow, ReminderScheduler } from './notices';
export { DoseReminderSwitch, PermissionNotice } from './switches';
