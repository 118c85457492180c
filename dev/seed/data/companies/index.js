/** The first company belongs to the Organizer test login. */
module.exports = [
  require('./seven-peaks.json'),
  require('./fjord-paddle.json'),
  require('./vestland-vertical.json'),
  require('./coastal-wheels.json'),
  require('./wild-coast.json'),
  require('./voss-mountain.json'),
];
