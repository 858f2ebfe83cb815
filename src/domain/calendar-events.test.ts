import { buildBatch, buildCompetitionEntry, buildMilestone } from '@test/support/builders';

import { listCalendarEvents, listOverdueEvents, listUpcomingEvents } from './calendar-events';

const TODAY = '2027-01-11';

function listEvents(fields) {
  return listCalendarEvents([buildBatch(fields)], TODAY);
}

function listMilestoneEvents(...milestones) {
  return listEvents({ brewDate: null, milestones: milestones.map(buildMilestone) });
}

const getDates = (events) => events.map(({ date }) => date);

describe('listCalendarEvents', () => {
  test.each([
    ['fermenting', '2027-01-02', 'brew'],
    ['planned', '2027-01-12', 'planned'],
    ['planned', TODAY, 'brew'],
    ['dumped', '2027-01-02', 'brew'],
  ])('a %s batch dated %s has a %s dot', (status, brewDate, dotKind) => {
    expect(listEvents({ status, brewDate })).toMatchObject([{ date: brewDate, dotKind }]);
  });

  test.each([
    ['bottle', 'bottling'],
    ['keg', 'bottling'],
    ['dryhop', 'milestone'],
    ['custom', 'milestone'],
  ])('a %s milestone has a %s dot', (kind, dotKind) => {
    expect(listMilestoneEvents({ kind })).toMatchObject([{ dotKind }]);
  });

  test('lists a done milestone on the day when it was done', () => {
    const milestone = { dueDate: '2027-01-18', done: true, doneDate: '2027-01-20' };
    expect(getDates(listMilestoneEvents(milestone))).toEqual(['2027-01-20']);
  });

  test.each([true, false])('ignores an imported brew milestone whose done is %s', (done) => {
    expect(listMilestoneEvents({ kind: 'brew', done })).toEqual([]);
  });

  test.each(['complete', 'dumped'])('omits the undone Bottle of a %s batch', (status) => {
    expect(listEvents({ status, brewDate: null, milestones: [buildMilestone()] })).toEqual([]);
  });

  test('omits the future brew day of a dumped batch', () => {
    expect(listEvents({ status: 'dumped', brewDate: '2027-01-15' })).toEqual([]);
  });

  test('lists a competition entry on its date', () => {
    const entry = buildCompetitionEntry({ competition: 'County Show', date: '2027-01-23' });
    expect(listEvents({ brewDate: null, competitionEntries: [entry] })).toMatchObject([
      { title: 'County Show', date: '2027-01-23' },
    ]);
  });
});

describe('listOverdueEvents', () => {
  test('lists undone milestones before today, latest first', () => {
    const dueDates = ['2025-03-01', TODAY, '2027-01-10'];
    const events = listMilestoneEvents(...dueDates.map((dueDate) => ({ dueDate })));
    expect(getDates(listOverdueEvents(events, TODAY))).toEqual(['2027-01-10', '2025-03-01']);
  });

  test('omits past brew days, competition entries and done milestones', () => {
    const events = listEvents({
      milestones: [buildMilestone({ dueDate: '2027-01-05', done: true })],
      competitionEntries: [buildCompetitionEntry({ date: '2027-01-05' })],
    });
    expect(listOverdueEvents(events, TODAY)).toEqual([]);
  });
});

describe('listUpcomingEvents', () => {
  test('lists events from today on, soonest first', () => {
    const dueDates = ['2027-03-01', '2027-01-10', TODAY];
    const events = listMilestoneEvents(...dueDates.map((dueDate) => ({ dueDate })));
    expect(getDates(listUpcomingEvents(events, TODAY))).toEqual([TODAY, '2027-03-01']);
  });

  test('omits a milestone that was done today', () => {
    const events = listMilestoneEvents({ done: true, doneDate: TODAY });
    expect(listUpcomingEvents(events, TODAY)).toEqual([]);
  });
});
