import { between, nowAndThen, oneOf, serve } from './sample.mjs';

const FILES = ['pages/Cart.tsx', 'pages/Checkout.tsx', 'components/ProductCard.tsx', 'theme.css'];

serve({
  name: 'web',
  crash: () => new TypeError("Cannot read properties of undefined (reading 'imports')"),
  onReady() {
    console.log(`Compiled 412 modules in ${between(280, 640)} ms`);
    nowAndThen(2000, 7000, () =>
      console.log(`Updated src/${oneOf(FILES)} in ${between(12, 95)} ms`),
    );
    nowAndThen(30_000, 60_000, () =>
      console.warn("src/pages/Cart.tsx:18:9: warning: 'subtotal' is assigned but never used"),
    );
  },
});
