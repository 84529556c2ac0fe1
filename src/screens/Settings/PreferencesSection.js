import { InterestsField } from '../../components/InterestsField.js';
import { ReminderField } from '../../components/ReminderField.js';
import { useInterests } from '../../hooks/useInterests.js';
import { useReminder } from '../../hooks/useReminder.js';
import { Section } from './Section.js';

export const PreferencesSection = () => (
  <Section title="Each day">
    <InterestsField {...useInterests()} />
    <ReminderField {...useReminder()} />
  </Section>
);
