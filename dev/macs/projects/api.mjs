import { between, nowAndThen, oneOf, serve } from './sample.mjs';

function logRequest() {
  const request = oneOf([
    'GET /v1/products 200',
    `GET /v1/products/${between(100, 999)} 200`,
    'GET /v1/cart 200',
    'POST /v1/cart/items 201',
    'POST /v1/orders 201',
    `GET /v1/orders/${between(4100, 4999)} 304`,
  ]);
  console.log(`${request} ${between(3, 90)} ms`);
}

const logSlowQuery = () =>
  console.warn(
    `WARN slow query (${between(510, 1400)} ms): SELECT * FROM orders WHERE status = $1`,
  );

serve({
  name: 'api',
  crash: () => new Error('Connection terminated unexpectedly'),
  onReady() {
    console.log('Connected to postgres://shop:sample-password@localhost/shop');
    logRequest();
    logSlowQuery();
    nowAndThen(600, 2400, logRequest);
    nowAndThen(15_000, 30_000, logSlowQuery);
    nowAndThen(40_000, 80_000, () =>
      console.error('ERROR POST /v1/payments 502: upstream timed out'),
    );
  },
});
