import { between, nowAndThen, oneOf, serve } from './sample.mjs';

const JOBS = ['send-receipt', 'resize-image', 'sync-inventory', 'rebuild-search-index'];
let jobId = between(18_000, 19_000);

serve({
  name: 'worker',
  crash: () => new RangeError('Array buffer allocation failed'),
  onReady() {
    console.log('Waiting for jobs on queues: default, mail, images');
    nowAndThen(1500, 5000, () =>
      console.log(`Job ${jobId++} ${oneOf(JOBS)} done in ${between(40, 1900)} ms`),
    );
    nowAndThen(25_000, 50_000, () =>
      console.warn(`WARN job ${jobId++} ${oneOf(JOBS)} timed out, retry 1 of 3`),
    );
  },
});
