const { execFileSync } = require('node:child_process');

/** Publishes the practice town before the app's tests, in a process that Jest does not transform. */
module.exports = () => {
  const script =
    "require('./dev/ensure-city.ts').ensureCity('practice-town').then((city) => console.log(city.publishedDir))";
  process.env.TOWN_DIR = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    encoding: 'utf8',
  }).trim();
};
