import type { CreateStudentInput, LocalTime, StudentStatus } from '@tutor/domain';

/** `dayOffset` counts from today, so the demo's busiest day is always today. */
type WeeklySession = { dayOffset: number; time: LocalTime; durationMin: number; type: string; location: string };

export type DemoPackage = {
  name: string;
  totalSessions: number;
  price: number;
  paidAmount: number;
  startedDaysAgo: number;
  validityDays: number;
};

export type DemoStudent = {
  profile: Omit<CreateStudentInput, 'id'>;
  status: StudentStatus;
  weeklySessions: WeeklySession[];
  /** Oldest first. */
  packages: DemoPackage[];
};

function buildWeeklySession(dayOffset: number, time: LocalTime, fields: Partial<WeeklySession> = {}): WeeklySession {
  return { dayOffset, time, durationMin: 60, type: 'Private lesson', location: 'Court 2', ...fields };
}

const TEN_PACK = { totalSessions: 10, price: 550, paidAmount: 550, validityDays: 90 };

export const DEMO_STUDENTS: readonly DemoStudent[] = [
  {
    profile: {
      name: 'Mia Torres',
      level: 'Under 14 · Advanced',
      goals: 'A reliable backhand under pressure; qualify for regionals.',
      notes: 'Left-handed. Responds well to target games.',
      guardianName: 'Carmen Torres',
      guardianPhone: '+1 212 555 0142',
      guardianEmail: 'carmen.torres@example.com',
    },
    status: 'active',
    weeklySessions: [buildWeeklySession(0, '14:00'), buildWeeklySession(4, '09:00')],
    packages: [
      { ...TEN_PACK, name: 'Autumn 10-pack', startedDaysAgo: 57 },
      { ...TEN_PACK, name: 'Winter 10-pack', paidAmount: 400, startedDaysAgo: 22, validityDays: 70 },
    ],
  },
  {
    profile: {
      name: 'Noah Kim',
      level: 'Adult · 3.5',
      goals: 'A second serve he can trust.',
      phone: '+1 212 555 0117',
      email: 'noah.kim@example.com',
    },
    status: 'active',
    weeklySessions: [buildWeeklySession(0, '09:00'), buildWeeklySession(2, '14:00')],
    packages: [{ ...TEN_PACK, name: 'Winter 10-pack', startedDaysAgo: 34 }],
  },
  {
    profile: {
      name: 'Aisha Rahman',
      level: 'Intermediate',
      goals: 'Make the school team in spring.',
      guardianName: 'Farah Rahman',
      guardianPhone: '+1 646 555 0190',
    },
    status: 'active',
    weeklySessions: [buildWeeklySession(1, '17:00', { location: 'Court 1' }), buildWeeklySession(6, '09:00')],
    packages: [
      { ...TEN_PACK, name: 'Season 12-pack', totalSessions: 12, price: 640, paidAmount: 640, startedDaysAgo: 16 },
    ],
  },
  {
    profile: {
      name: 'Leo Schäfer',
      level: 'Under 16 · Competitive',
      notes: 'Right ankle is taped; keep lateral drills short.',
      phone: '+1 917 555 0163',
    },
    status: 'active',
    weeklySessions: [
      buildWeeklySession(0, '11:00', { durationMin: 45, type: 'Footwork', location: 'Gym' }),
      buildWeeklySession(1, '15:00'),
    ],
    packages: [
      {
        ...TEN_PACK,
        name: 'Squad 20-pack',
        totalSessions: 20,
        price: 980,
        paidAmount: 980,
        startedDaysAgo: 27,
        validityDays: 120,
      },
    ],
  },
  {
    profile: {
      name: 'Priya Nair',
      level: 'College prep',
      goals: 'Better shot selection in tiebreaks.',
      email: 'priya.nair@example.com',
    },
    status: 'active',
    weeklySessions: [
      buildWeeklySession(0, '16:00', {
        durationMin: 30,
        type: 'Match review',
        location: 'https://meet.example.com/priya',
      }),
      buildWeeklySession(2, '09:00'),
    ],
    packages: [
      { ...TEN_PACK, name: 'Tournament block', price: 480, paidAmount: 480, startedDaysAgo: 19, validityDays: 25 },
    ],
  },
  {
    profile: {
      name: 'Zoë Bennett',
      level: 'Under 12 · Beginner',
      guardianName: 'Will Bennett',
      guardianPhone: '+1 718 555 0128',
      guardianEmail: 'will.bennett@example.com',
    },
    status: 'active',
    weeklySessions: [
      buildWeeklySession(0, '17:30', { location: 'Court 1' }),
      buildWeeklySession(4, '11:30', { durationMin: 90, location: 'Court 1' }),
    ],
    packages: [{ ...TEN_PACK, name: 'Junior 10-pack', price: 450, paidAmount: 0, startedDaysAgo: 8 }],
  },
  {
    profile: { name: 'Ethan Cole', level: 'Adult · Beginner', phone: '+1 347 555 0175' },
    status: 'active',
    weeklySessions: [buildWeeklySession(2, '17:30'), buildWeeklySession(6, '15:00')],
    packages: [
      { name: 'Starter 5-pack', totalSessions: 5, price: 300, paidAmount: 300, startedDaysAgo: 16, validityDays: 45 },
    ],
  },
  {
    profile: { name: 'Omar Haddad', email: 'omar.haddad@example.com' },
    status: 'invited',
    weeklySessions: [buildWeeklySession(1, '10:00', { durationMin: 90, type: 'Assessment' })],
    packages: [],
  },
  {
    profile: { name: 'Álvaro Díaz', level: 'Adult · 4.0', phone: '+1 212 555 0151' },
    status: 'active',
    weeklySessions: [buildWeeklySession(3, '09:30')],
    packages: [{ ...TEN_PACK, name: 'Autumn 10-pack', startedDaysAgo: 48, validityDays: 120 }],
  },
  {
    profile: { name: 'Hannah Weiss', level: 'Under 18', notes: 'Moved to Boston.' },
    status: 'archived',
    weeklySessions: [],
    packages: [{ ...TEN_PACK, name: 'Summer 10-pack', startedDaysAgo: 100, validityDays: 30 }],
  },
];

export const DEMO_RECORDS = [
  {
    summary: 'Backhand contact point is much earlier now. Still rushing the split step.',
    goals: 'Backhand timing',
    nextSteps: 'Shadow swings daily, then start on the slice backhand.',
  },
  {
    summary: 'Served 14 of 20 into the deuce box. The toss drifts left when tired.',
    goals: 'Serve consistency',
    nextSteps: 'Twenty toss-and-catch repetitions before each practice.',
  },
  {
    summary: 'Played a practice set. Good patience in long rallies, but too few approaches.',
    goals: 'Point construction',
    nextSteps: 'Approach on every short ball next time.',
  },
] as const;

/** The ids are fixed, so each student keeps one colour and screenshots can link to a student. */
export function getDemoStudentId(name: string): string {
  const index = DEMO_STUDENTS.findIndex(({ profile }) => profile.name === name);
  if (index === -1) throw new Error(`name must be one of DEMO_STUDENTS, received ${name}`);
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}
