// Adds the settings that differ from one build to the next; the rest stands in app.json.
module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, apiUrl: process.env.API_URL, standIns: process.env.STAND_INS === '1' },
});
