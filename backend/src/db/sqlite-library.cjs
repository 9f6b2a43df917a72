// better-sqlite3 13 ships its binaries, so it works where npm runs no install scripts, but it
// crashes Node 20. That gets version 12, which fetches or compiles a binary as it is installed.
module.exports =
  Number(process.versions.napi) >= 10
    ? require('better-sqlite3-prebuilt')
    : require('better-sqlite3');
