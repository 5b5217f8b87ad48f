export { ReminderSettingsScreen as default } from '@/features/reminders/components/reminder-settings-screen'
