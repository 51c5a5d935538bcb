import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Contact from 'lucide-react-native/icons/contact';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, ScreenIntro, Section } from '../../ui';
import { MAX_ROWS_TEXT, MAX_SIZE_TEXT } from './import-messages';

export function ImportGuide(): ReactElement {
  return (
    <>
      <ScreenIntro
        icon={Users}
        title="Bring your students"
        message="Add your whole list from a CSV file. You'll check it first, and nobody is contacted."
      />
      <Section title="Works with files from">
        <RowGroup>
          <ListRow icon={CalendarDays} title="Booking apps" subtitle="TutorBird, My Music Staff and Acuity" />
          <ListRow icon={Contact} title="Address books" subtitle="Google Contacts and Outlook" />
          <ListRow
            icon={FileSpreadsheet}
            title="Your own spreadsheet"
            subtitle={`Only a name is needed. Up to ${MAX_ROWS_TEXT} and ${MAX_SIZE_TEXT}, saved as CSV UTF-8.`}
          />
        </RowGroup>
      </Section>
    </>
  );
}
