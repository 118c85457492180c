import { scene } from '../scene';

scene('content', async ({ app, capture }) => {
  await app.open('/about');
  await capture();
});
