/** The instant at which the clocks of the server and the browser start: a school morning. */
const START_TIME = '2027-03-02T07:30:00Z';

module.exports = { START_TIME };
