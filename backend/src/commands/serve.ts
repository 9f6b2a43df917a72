import type { Config } from '../config';
import { scheduleJobs } from '../jobs';
import { startServer } from '../server';

const stopRequested = () =>
  new Promise((resolve) => {
    // A terminal and npm may each pass on the same Ctrl-C, so the listeners stay.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
    // npm passes a signal only to its shell, and some shells then leave this process behind.
    if (['serve', 'start'].includes(process.env.npm_lifecycle_event ?? '')) {
      const shell = process.ppid;
      setInterval(() => process.ppid !== shell && resolve(undefined), 500).unref();
    }
  });

export async function serve(config: Config) {
  const stopping = stopRequested();
  const server = await startServer(config);
  const jobs = scheduleJobs(server.context);
  console.log(`Self Employed Bookkeeping is running at ${server.url}`);
  console.log(`Data is kept in ${config.dataDir}${config.databaseUrl ? ' and PostgreSQL' : ''}.`);
  if (!config.smtpUrl) console.log('SMTP_URL is not set, so one-time codes will be written here.');

  await stopping;
  await server.stop(jobs.stop());
}
