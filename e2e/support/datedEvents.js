const {overrideCatalog} = require('./responses');

const DATES_BY_EVENT_ID = {
  'sunday-walking-street': ['2027-02-21'],
  'karon-temple-market': ['2027-02-19', '2027-02-23'],
  'shelter-club-nights': ['2027-02-19', '2027-02-20'],
  'makha-bucha': ['2027-02-21'],
  songkran: ['2027-04-13'],
};

/** Launches on a Friday before an alcohol ban, with a few real events pinned to that week. */
async function launchWithDatedEvents(app, deviceState) {
  await overrideCatalog(app.page, ({events}) => ({
    events: events
      .filter(event => event.id in DATES_BY_EVENT_ID)
      .map(event => ({...event, dates: DATES_BY_EVENT_ID[event.id]})),
  }));
  await app.launchLoaded({time: '2027-02-19T17:00', ...deviceState});
}

module.exports = {launchWithDatedEvents};
