// Metro resolves require.context() at build time. It has a module of its own so that Fast Refresh
// can replace it when a route file is added.
export const routeContext = require.context('../app', true, /\.js$/);
