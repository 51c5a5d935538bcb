export function buildStudent(fields = {}) {
  return {
    id: 'student',
    name: 'Mia Torres',
    email: null,
    phone: null,
    level: null,
    goals: null,
    notes: null,
    guardianName: null,
    guardianEmail: null,
    guardianPhone: null,
    status: 'active',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildSession(fields = {}) {
  return {
    id: 'session',
    studentId: 'student',
    packageId: null,
    seriesId: null,
    startsAt: '2027-01-12T10:00:00.000Z',
    durationMin: 60,
    type: 'Private lesson',
    location: null,
    status: 'scheduled',
    cancelReason: null,
    creditUsed: false,
    ...fields,
  };
}

export function buildPackage(fields = {}) {
  return {
    id: 'package',
    studentId: 'student',
    name: 'Winter 10-pack',
    totalSessions: 10,
    usedSessions: 0,
    initialUsedSessions: 0,
    price: '550.00',
    currency: 'USD',
    startsOn: '2027-01-01',
    expiresOn: '2027-03-31',
    cancelled: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}
